import type {paths} from '../../app/services/api/schema';
import type {Accounts} from './accounts';
import {
  ApiError,
  type ApiRequest,
  type ApiResponse,
  createJsonResponse,
} from './http';
import type {Images} from './images';

type Handler = (request: ApiRequest) => ApiResponse;

/** Returns a handler for every path of the OpenAPI document; a missing path is a type error. */
export function createRouter(accounts: Accounts, images: Images): Handler {
  const getBackup = (request: ApiRequest) =>
    accounts.requireAccount(request).backup;
  const routes: Record<keyof paths, Partial<Record<string, Handler>>> = {
    '/auth/code': {POST: request => accounts.requestCode(request)},
    '/auth/verify': {POST: request => accounts.verifyCode(request)},
    '/auth/session': {DELETE: request => accounts.deleteSession(request)},
    '/account': {DELETE: request => accounts.deleteAccount(request)},
    '/backup/media/{remoteKey}': {
      PUT: request => getBackup(request).putMedia(request),
      GET: request => getBackup(request).getMedia(request),
    },
    '/backup/manifest': {
      PUT: request => getBackup(request).putManifest(request),
      GET: request => getBackup(request).getManifest(request),
    },
    '/backup/revisions': {GET: request => getBackup(request).listRevisions()},
    // A WebSocket upgrade does not reach the router.
    '/backup/events': {
      GET: () => new ApiError(400, 'invalid_request').response,
    },
    '/images/search': {GET: request => images.searchImages(request)},
    '/images/{variant}/{fileName}': {GET: request => images.getImage(request)},
    '/health': {GET: () => createJsonResponse({status: 'ok'})},
  };

  return request => {
    const [, handlers] =
      Object.entries(routes).find(([template]) =>
        matchesTemplate(request.url.pathname, template),
      ) ?? [];
    const handler = handlers?.[request.method];
    if (!handler) {
      return (
        handlers
          ? new ApiError(405, 'method_not_allowed')
          : new ApiError(404, 'not_found')
      ).response;
    }
    try {
      return handler(request);
    } catch (error) {
      if (error instanceof ApiError) {
        return error.response;
      }
      console.error(error);
      return new ApiError(500, 'internal').response;
    }
  };
}

function matchesTemplate(path: string, template: string): boolean {
  return new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(path);
}
