import * as contract from '@taste-archive/contract';
import { z } from 'zod';
import server from '../../server/package.json';

type Schema = z.core.JSONSchema.BaseSchema;

const { API_PREFIX, endpoints, ErrorReply, Handle, Id, locate, ROUTES, rulesOf } = contract;

const CALLERS: Record<contract.Access, string> = {
  visitor: 'Open to anyone.',
  session: 'Open to any session, even before Onboarding or while deletion is pending.',
  member: 'Open to members.',
  moderator: 'Open to moderators.',
};

// A schema that the contract exports becomes a component of that name. Queries become parameters.
for (const [id, value] of Object.entries(contract)) {
  if (value instanceof z.ZodType && !id.endsWith('Query')) {
    z.globalRegistry.add(value, { ...value.meta(), id });
  }
}

const components: Record<string, Schema> = {};

function dropNoise({ jsonSchema: schema }: { jsonSchema: Schema }): void {
  if (schema.format) delete schema.pattern;
  if (schema.minimum === Number.MIN_SAFE_INTEGER) delete schema.minimum;
  if (schema.maximum === Number.MAX_SAFE_INTEGER) delete schema.maximum;
}

function describe(type: z.ZodType): Schema {
  // Replies are described as input too, which leaves their objects open to new fields.
  const wrapped = z.toJSONSchema(z.array(type), { io: 'input', override: dropNoise });
  const { items, $defs } = JSON.parse(
    JSON.stringify(wrapped).replaceAll('#/$defs/', '#/components/schemas/'),
  ) as Schema;
  Object.assign(components, $defs);
  return items as Schema;
}

const json = (type: z.ZodType): object => ({ 'application/json': { schema: describe(type) } });

function parameters(path: string, { query }: contract.Endpoint): object[] {
  const { properties = {}, required = [] } = query ? describe(query) : {};
  return [
    ...(path.match(/(?<=:)\w+/g) ?? []).map((name) => ({
      name,
      in: 'path',
      required: true,
      schema: describe(name === 'handle' ? Handle : Id),
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function requestBody({ body, upload }: contract.Endpoint): object | undefined {
  if (!upload) return body && { required: true, content: json(body) };
  const schema = describe(z.object({ file: z.file().max(upload.maxBytes) }));
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function success({ reply, download }: contract.Endpoint): object {
  if (reply) return { 200: { description: 'Done', content: json(reply) } };
  if (download) return { 200: { description: 'A file', content: { [download]: {} } } };
  return { 204: { description: 'Done' } };
}

function operation(route: contract.Route): object {
  const endpoint: contract.Endpoint = endpoints[route];
  const { access, rate } = rulesOf(route);
  return {
    operationId: route
      .replace(/^\w+/, (method) => method.toLowerCase())
      .replaceAll(':', 'by-')
      .replace(/\W+(\w)/g, (_, initial: string) => initial.toUpperCase()),
    tags: [route.split('/')[1]],
    summary: endpoint.summary,
    description: CALLERS[access] + (rate ? ` Counts against the \`${rate}\` rate.` : ''),
    security: access === 'visitor' ? [] : undefined,
    parameters: parameters(route, endpoint),
    requestBody: requestBody(endpoint),
    responses: { ...success(endpoint), default: { $ref: '#/components/responses/Refusal' } },
  };
}

const paths: Record<string, Record<string, object>> = {};
for (const route of ROUTES) {
  const { method, path } = locate(route);
  (paths[path.slice(API_PREFIX.length).replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] =
    operation(route);
}

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

export const openApiDocument = {
  openapi: '3.1.0',
  info: {
    title: 'Taste Archive',
    version: server.version,
    description: 'Generated from contract/ by `npm run openapi`. The conventions are in api.md.',
  },
  servers: [{ url: API_PREFIX }],
  security: [{ token: [] }],
  paths,
  components: {
    securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
    responses: { Refusal: { description: 'Refused, or failed', content: json(ErrorReply) } },
    schemas: components,
  },
};
