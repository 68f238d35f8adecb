import type { Call, Contract, PathParams, Read } from '@agri/core/contract/index';
import type { Language } from '@agri/core/locales/languages';
import type { z } from 'zod';
import type { Actor, Member } from '../actor';
import type { Context } from '../context';

export interface ReceivedFile {
  name: string;
  bytes: Buffer;
}

export interface Download {
  /** Its extension sets the content type. */
  name: string;
  bytes: Buffer;
  /** For a file that never changes at its address. */
  keepForGood?: boolean;
}

type ActorOf<Access> = Access extends 'public'
  ? null
  : Access extends 'business' | 'verified'
    ? Member
    : Actor;

export interface Incoming<C extends Call> {
  actor: ActorOf<Contract[C]['access']>;
  language: Language;
  address: string;
  params: [Read<C, 'params'>] extends [never] ? PathParams<C> : Read<C, 'params'>;
  query: Read<C, 'query'>;
  body: Contract[C] extends { body: 'file' } ? ReceivedFile : Read<C, 'body'>;
}

type Shown<C extends Call> = Contract[C]['response'] extends infer Schema extends z.ZodType
  ? z.input<Schema>
  : Download;

/** A write that moves money returns a function, which reads the record again once the provider has answered. */
type Outcome<C extends Call> = Shown<C> | ((ctx: Context) => Promise<Shown<C>>);

export interface Route {
  call: Call;
  prepare?: (ctx: Context, incoming: never) => Promise<unknown>;
  handle: (ctx: Context, incoming: never, prepared: never) => unknown;
}

/** Serves one call of the contract. Anything but a GET runs in one transaction. */
export function route<C extends Call>(
  call: C,
  handle: (ctx: Context, incoming: Incoming<C>) => NoInfer<Outcome<C> | Promise<Outcome<C>>>,
): Route {
  return { call, handle };
}

/** As `route`, after a step that runs before the transaction opens: reading a file, or spending a try at a code. */
export function preparedRoute<C extends Call, Prepared>(
  call: C,
  prepare: (ctx: Context, incoming: Incoming<C>) => Promise<Prepared>,
  handle: (
    ctx: Context,
    incoming: Incoming<C>,
    prepared: Prepared,
  ) => NoInfer<Outcome<C> | Promise<Outcome<C>>>,
): Route {
  return { call, prepare, handle };
}
