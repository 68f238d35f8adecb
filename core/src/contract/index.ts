import type { z } from 'zod';
import { businessEndpoints } from './businesses';
import { catalogueEndpoints } from './catalogue';
import { creditEndpoints } from './credit';
import { deliveryEndpoints } from './delivery';
import { demoEndpoints } from './demo';
import { documentEndpoints } from './documents';
import { homeEndpoints } from './home';
import { insuranceEndpoints } from './insurance';
import { lotEndpoints } from './lots';
import { marketEndpoints } from './market';
import { notificationEndpoints } from './notifications';
import { orderEndpoints } from './orders';
import { privacyEndpoints } from './privacy';
import { quoteEndpoints } from './quotes';
import { receivableEndpoints } from './receivables';
import { reportEndpoints } from './reports';
import { requirementEndpoints } from './requirements';
import { searchEndpoints } from './search';
import { sessionEndpoints } from './session';
import { settingEndpoints } from './settings';
import { staffEndpoints } from './staff';
import { supportEndpoints } from './support';
import { transferEndpoints } from './transfers';
import { underwritingEndpoints } from './underwriting';
import { uploadEndpoints } from './uploads';

export const contract = {
  ...sessionEndpoints,
  ...catalogueEndpoints,
  ...uploadEndpoints,
  ...homeEndpoints,
  ...businessEndpoints,
  ...staffEndpoints,
  ...searchEndpoints,
  ...settingEndpoints,
  ...notificationEndpoints,
  ...lotEndpoints,
  ...marketEndpoints,
  ...orderEndpoints,
  ...requirementEndpoints,
  ...quoteEndpoints,
  ...transferEndpoints,
  ...deliveryEndpoints,
  ...receivableEndpoints,
  ...creditEndpoints,
  ...underwritingEndpoints,
  ...documentEndpoints,
  ...supportEndpoints,
  ...insuranceEndpoints,
  ...privacyEndpoints,
  ...reportEndpoints,
  ...demoEndpoints,
};

export type Contract = typeof contract;

/** An endpoint's key, such as `POST /orders/:id/confirm`. */
export type Call = keyof Contract;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type PathParams<C extends Call> = Record<ParamNames<C>, string>;

/** A request's query or body as a client writes it. */
export type Sent<C extends Call, Part extends 'query' | 'body'> =
  Contract[C] extends Record<Part, infer Schema extends z.ZodType> ? z.input<Schema> : never;

/** The same once the server has read it. */
export type Read<C extends Call, Part extends 'params' | 'query' | 'body'> =
  Contract[C] extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : never;

/** An answer as a client receives it. */
export type Answer<C extends Call> = Contract[C]['response'] extends infer Schema extends z.ZodType
  ? z.output<Schema>
  : never;

/** All that a client passes for one call. */
export type Request<C extends Call> = ([ParamNames<C>] extends [never]
  ? unknown
  : { params: PathParams<C> }) &
  ([Sent<C, 'query'>] extends [never] ? unknown : { query?: Sent<C, 'query'> }) &
  ([Sent<C, 'body'>] extends [never] ? unknown : { body: Sent<C, 'body'> });

/** The body of every answer that is not a success. `fields` maps a path such as `location.pin` to its message. */
export interface RefusalBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
  params?: Record<string, string | number>;
}
