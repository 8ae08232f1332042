import type { MaybeOptionalInit } from 'openapi-fetch';

import type { components, paths } from './schema.gen';

export type Schemas = components['schemas'];
export type ApiPath = keyof paths;
export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type SuccessStatus = 200 | 201 | 202 | 204;

type WithThrownError<Operation> = Operation extends { responses: infer Responses }
  ? Omit<Operation, 'responses'> & {
      responses: Pick<Responses, keyof Responses & SuccessStatus> & {
        default: { content: { 'application/problem+json': Error } };
      };
    }
  : Operation;

/** The contract as callers see it: the client throws an Error in place of each problem document. */
export type ClientPaths = {
  [Path in ApiPath]: { [Key in keyof paths[Path]]: WithThrownError<paths[Path][Key]> };
};

export type PathWithMethod<Method extends HttpMethod> = {
  [Path in ApiPath]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[ApiPath];

/** The `params`, `body` and `headers` of an operation. */
export type RequestOptions<Method extends HttpMethod, Path extends ApiPath> = MaybeOptionalInit<
  paths[Path],
  Method
>;

type JsonBody<Response> = Response extends { content: { 'application/json': infer Body } } ? Body : void;

/** The JSON body of an operation's successful response, or void. */
export type ResponseBody<Method extends HttpMethod, Path extends ApiPath> = paths[Path][Method] extends {
  responses: infer Responses;
}
  ? JsonBody<Responses[keyof Responses & SuccessStatus]>
  : never;

/** Makes the options argument required only where the operation has required options. */
export type OptionsArgument<Options> = undefined extends Options ? [options?: Options] : [options: Options];
