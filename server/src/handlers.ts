import type { Endpoints } from '@taste-archive/contract';
import { aboutHandlers } from './features/about';
import { activityHandlers } from './features/activity';
import { archiveHandlers } from './features/archive';
import { artistHandlers } from './features/artists';
import { blockHandlers } from './features/blocks';
import { memberWorkHandlers } from './features/catalog/member-works';
import { conversationHandlers } from './features/conversation';
import { feedHandlers } from './features/feed';
import { importHandlers } from './features/imports/handlers';
import { listItemHandlers } from './features/list-items';
import { listHandlers } from './features/lists';
import { peopleHandlers } from './features/people';
import { postHandlers } from './features/posts';
import { recommendationHandlers } from './features/recommendations/handlers';
import { recordHandlers } from './features/records/handlers';
import { reportHandlers } from './features/reports';
import { searchHandlers } from './features/search/handlers';
import { tasteHandlers } from './features/taste/handlers';
import { workHandlers } from './features/works';
import type { Handlers } from './http/handler';
import { avatarHandlers } from './privileged/avatars/handlers';
import { deletionHandlers } from './privileged/deletion/handlers';
import { emailChangeHandlers } from './privileged/email-change';
import { exportHandlers } from './privileged/export';
import { meHandlers } from './privileged/me';
import { correctionHandlers } from './privileged/moderation/correction';
import { moderationHandlers } from './privileged/moderation/handlers';
import { mergeHandlers } from './privileged/moderation/merge';
import { signInHandlers } from './privileged/sign-in/handlers';
import { undoImportHandlers } from './privileged/undo-import/handlers';
import type { Services } from './services';

export const createHandlers = (services: Services): Handlers<Endpoints> => ({
  ...aboutHandlers(services.contactEmail),
  ...activityHandlers,
  ...archiveHandlers,
  ...artistHandlers,
  ...avatarHandlers(services),
  ...blockHandlers,
  ...conversationHandlers,
  ...correctionHandlers,
  ...deletionHandlers(services),
  ...emailChangeHandlers(services),
  ...exportHandlers(services),
  ...feedHandlers,
  ...importHandlers(services.bulkDb),
  ...listHandlers,
  ...listItemHandlers,
  ...meHandlers(services),
  ...mergeHandlers(services),
  ...moderationHandlers(services),
  ...memberWorkHandlers,
  ...peopleHandlers,
  ...postHandlers,
  ...recommendationHandlers(services.clock, services.log),
  ...recordHandlers,
  ...reportHandlers,
  ...searchHandlers(services.clock, services.log),
  ...signInHandlers(services),
  ...tasteHandlers,
  ...undoImportHandlers(services),
  ...workHandlers,
});
