import { readFile } from 'node:fs/promises';
import { Validator } from '@seriousme/openapi-schema-validator';
import { LIMITS, ROUTES } from '@taste-archive/contract';
import { expect, test } from 'vitest';
import { OPENAPI_FILE, openApiDocument } from '../../../dev/openapi/document';

const published = JSON.parse(await readFile(OPENAPI_FILE, 'utf8'));

test('the published document is current', () => {
  expect(published, 'Run `npm run openapi`').toEqual(openApiDocument);
});

test('it is valid OpenAPI, with an operation of its own name for every route', async () => {
  expect(await new Validator().validate(published)).toEqual({ valid: true });
  const operations = Object.values(published.paths).flatMap(Object.values);
  expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(ROUTES.length);
});

test('shapes are named, and keep their limits', () => {
  const { Post, NewPost } = published.components.schemas;
  expect(Post.properties.author).toEqual({ $ref: '#/components/schemas/User' });
  expect(NewPost.required.toSorted()).toEqual(['id', 'workId']);
  expect(JSON.stringify(NewPost.properties.body)).toContain(`"maxLength":${LIMITS.postBody}`);
});
