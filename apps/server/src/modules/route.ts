import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { z } from 'zod';
import type { Json } from '../db/json-rows';
import type { Reader } from '../i18n/reader';
import type { Context } from '../runtime/context';
import type { Caller, CustomerCaller, StaffCaller } from './caller';

/** Who may make a call, and the caller that its handler then gets. */
interface Callers {
  public: null;
  /** No sign-in will do. The handler gets its scope from the key, with `scopeOfKey`. */
  feedKey: null;
  /** Any token, even one whose one-time PIN has not been replaced. */
  anyToken: Caller;
  /** A customer, even one whose one-time PIN has not been replaced. */
  anyCustomer: CustomerCaller;
  signedIn: Caller;
  customer: CustomerCaller;
  staff: StaffCaller;
  owner: StaffCaller;
}

export type Access = keyof Callers;

export interface Call<
  Who extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
> {
  ctx: Context;
  caller: Callers[Who];
  params: Params;
  query: Query;
  body: Body;
  reader: Reader;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Route<
  Who extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Reply = unknown,
> {
  method: 'GET' | 'POST' | 'PATCH';
  /** Under `/api`, unless `page` is set. */
  url: string;
  summary: string;
  access: Who;
  /** Served from the root and left out of the API reference. */
  page?: true;
  /** A live installation does not have this call. */
  sandboxOnly?: true;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Describes the parts of an upload that the handler reads itself. */
  multipart?: z.ZodType;
  /** The handler gets the unparsed bytes as `request.body`, to check a signature. */
  rawBody?: true;
  /** The JSON reply, or the media type of a file. */
  returns: z.ZodType<Reply> | `${string}/${string}`;
  options?: RouteShorthandOptions;
  /**
   * A signed-in POST that comes again with its `Idempotency-Key` gets its first reply, and no
   * transaction of it runs twice. A handler that is safe to run again can ask for less:
   * `repeat` runs it at every try, and `resume` runs it in full until one try has answered.
   */
  retry?: 'repeat' | 'resume';
  /** JSON text is sent as it is, so it must hold only the fields of `returns`. */
  handle(call: Call<Who, Params, Query, Body>): Promise<NoInfer<Reply | Json<Reply>>>;
  /** Answers a retry when the reply holds a PIN or key, which `first` lacks: it is never stored. */
  reissue?(call: Call<Who, Params, Query, Body>, first: NoInfer<Reply>): Promise<NoInfer<Reply>>;
}

/** Infers a handler's types from the access rule and the schemas. */
export function route<Who extends Access, Params, Query, Body, Reply>(
  definition: Route<Who, Params, Query, Body, Reply>,
): Route {
  return definition as Route;
}

export const DONE = { ok: true };
