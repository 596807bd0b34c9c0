// The options that the import commands share.

import { Option } from 'commander';
import { z } from 'zod';

import { DATE_ORDERS } from '../services/support/csvDates';
import { createArgumentParser } from './argumentParser';

const MAX_SOURCE_LENGTH = 120;

const parseSource = createArgumentParser(
  z.string().normalize().min(1).max(MAX_SOURCE_LENGTH),
  `a name of 1 to ${MAX_SOURCE_LENGTH} characters`
);

export function createSourceOption(
  description = 'the publisher, which drivers see'
): Option {
  return new Option('--source <name>', description)
    .argParser(parseSource)
    .makeOptionMandatory();
}

export function createDateOrderOption(): Option {
  return new Option(
    '--date-order <order>',
    'how to read dates such as 01/02/2026'
  ).choices(DATE_ORDERS);
}
