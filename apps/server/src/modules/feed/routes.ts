import {
  feedItemSchema,
  feedKeyRequest,
  feedKeySchema,
  feedQuery,
  idParams,
  newFeedKeySchema,
  pageOf,
  pageQuery,
} from '@portal/contract';
import { fetchPage } from '../paging';
import { type Route, route } from '../route';
import { createFeedKey, reissueFeedKey, revokeFeedKey, scopeOfKey } from './keys';
import { readFeed } from './read-feed';

export const feedRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/feed-keys',
    summary: 'List the keys of the service feed, newest first',
    access: 'owner',
    query: pageQuery,
    returns: pageOf(feedKeySchema),
    handle: ({ ctx, query }) =>
      fetchPage(
        ctx.db.selectFrom('feed_keys').selectAll(),
        { table: 'feed_keys', by: 'createdAt', direction: 'desc' },
        query,
        row => row,
      ),
  }),
  route({
    method: 'POST',
    url: '/feed-keys',
    summary: 'Make a key that reads the service feed and nothing else. Only this reply holds it',
    access: 'owner',
    body: feedKeyRequest,
    returns: newFeedKeySchema,
    handle: ({ ctx, caller, body }) => createFeedKey(ctx, caller, body),
    reissue: ({ ctx }, first) => reissueFeedKey(ctx, first.id),
  }),
  route({
    method: 'POST',
    url: '/feed-keys/:id/revoke',
    summary: 'Revoke a feed key',
    access: 'owner',
    params: idParams,
    returns: feedKeySchema,
    handle: ({ ctx, caller, params }) => revokeFeedKey(ctx, caller, params.id),
  }),
  route({
    method: 'GET',
    url: '/service-feed',
    summary:
      'Read every router username with its status and speed, as JSON or CSV. Honours If-None-Match',
    access: 'feedKey',
    query: feedQuery,
    returns: pageOf(feedItemSchema),
    async handle({ ctx, query, request: { headers }, reply }) {
      const scope = await scopeOfKey(ctx, headers.authorization);
      const format = query.format ?? (headers.accept?.startsWith('text/csv') ? 'csv' : 'json');
      const { type, text, etag } = await readFeed(ctx.db, scope, format);
      reply.header('etag', etag);
      // A proxy that compresses marks the tag as weak, which leaves it within the header.
      if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();
      return reply.type(type).send(text);
    },
  }),
];
