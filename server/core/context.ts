import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { SendPush } from '../providers/fcm';
import type { Sms } from '../providers/sms';
import type { Settings } from '../settings';
import { readCity, type City } from './loadedCity/city';

/** What the rules need. It is enough for a command that runs without the service. */
export interface Context extends Database {
  /** The one clock. SQL never asks the database for the time. */
  now(): number;
  /** Replaced whole when the city changes. */
  city: City;
}

export interface KeyedContext extends Context {
  /** Keys the hashes of sign-in codes and of holds, and encrypts second factors. */
  readonly secret: string;
}

export interface ServiceContext extends KeyedContext {
  settings: Settings;
  sms: Sms;
  /** Absent where push is not set up. */
  sendPush?: SendPush;
  log: Logger;
}

export async function createContext(database: Database, now = () => Date.now()): Promise<Context> {
  return { ...database, now, city: await readCity(database.db, undefined, now) };
}
