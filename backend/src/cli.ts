#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { messageOf } from './common/startup-error.js';
import { VERSION } from './common/version.js';

const HELP = `Usage: sekka [--help] [--version]

Serves the Sekka API and its web app. Settings come from the environment:

  PORT, HOST        Where it listens (3000, 127.0.0.1)
  DEMO=1            Adds sample trips and accounts
  DATA_DIR          Embedded database, uploads and generated secret (.data, or .data-demo)
  DATABASE_URL      PostgreSQL 15 or later, in place of the embedded database
  REDIS_URL         Shares events and rate limits between servers
  APP_SECRET        Keys the hashes of codes and PINs (generated once)
  SMS_GATEWAY_URL   Is sent POST {to, text}; without it, sign-in codes are logged
  REVIEWER_PHONES   Comma-separated numbers of those who review documents
  REGION_FILE       Country, currency, zone and cities (Egypt)
  PUBLIC_URL        The base of shared links
  TRUST_PROXY       Which proxies' forwarded addresses to believe (off)
  RATE_LIMITS       on or off (on)
  LOG_LEVEL         debug, info, warn, error or silent (info)

NODE_ENV=production needs APP_SECRET, SMS_GATEWAY_URL and REVIEWER_PHONES.`;

function readFlags(): { help?: boolean; version?: boolean } {
  try {
    return parseArgs({
      options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
    }).values;
  } catch (error) {
    console.error(`${messageOf(error)}. See sekka --help.`);
    process.exit(2);
  }
}

const flags = readFlags();
if (flags.help) console.log(HELP);
else if (flags.version) console.log(VERSION);
else await import('./main.js');
