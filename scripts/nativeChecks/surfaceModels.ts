// Checks that the Swift types which decode the follow card and the widgets'
// timelines match the TypeScript schemas, and that Swift uses the theme's colours.

import assert from 'node:assert/strict';

import {
  favouritesContentSchema,
  followContentSchema,
  noticeKindSchema,
  schengenContentSchema,
  waitCardSchema,
  waitPartSchema,
  waitToneSchema,
  widgetNoticeSchema,
  type WidgetEntry,
} from '@wayover/shared';
import { z } from 'zod';

import {
  surfaceColors,
  toneColors,
} from '../../packages/mobile/src/theme/surfaceColors';
import { assertIncludesAll, IOS_DIRECTORY, readText } from './projectFiles';

/** Keyed by the Swift type's name. */
const SCHEMAS = {
  WaitTone: waitToneSchema,
  NoticeKind: noticeKindSchema,
  WaitPart: waitPartSchema,
  WaitCard: waitCardSchema,
  FollowContent: followContentSchema,
  WidgetNotice: widgetNoticeSchema,
  FavouritesContent: favouritesContentSchema,
  SchengenContent: schengenContentSchema,
};

/** `WidgetEntry` is generic and has no schema. The compiler checks these keys. */
const ENTRY_FIELD_TYPES: Record<keyof WidgetEntry<unknown>, string> = {
  startsAtMs: 'Double',
  timeZone: 'String?',
  content: 'Content?',
  notice: 'WidgetNotice?',
};

function getSwiftType(schema: unknown): string | undefined {
  if (schema instanceof z.ZodNullable)
    return `${getSwiftType(schema.unwrap())}?`;
  if (schema instanceof z.ZodArray) return `[${getSwiftType(schema.element)}]`;
  if (schema instanceof z.ZodString) return 'String';
  if (schema instanceof z.ZodNumber) return 'Double';
  if (schema instanceof z.ZodBoolean) return 'Bool';
  return Object.entries(SCHEMAS).find(
    ([, candidate]) => candidate === schema
  )?.[0];
}

function readTypeBody(typeName: string): string {
  const match = readText(IOS_DIRECTORY, 'Shared/SurfaceModels.swift').match(
    new RegExp(`^(?:struct|enum) ${typeName}\\b[^{]*\\{([^}]*)\\}`, 'm')
  );
  assert(match, `SurfaceModels.swift does not declare ${typeName}`);
  return match[1]!;
}

/** A URL decodes from a JSON string, so it is reported as String. */
function readFieldTypes(structName: string): Record<string, string> {
  const matches = readTypeBody(structName).matchAll(/^ +let (\w+): (\S+)$/gm);
  return Object.fromEntries(
    [...matches].map(([, name, type]) => [
      name,
      type === 'URL' ? 'String' : type,
    ])
  );
}

function readRawValues(enumName: string): string[] {
  return [...readTypeBody(enumName).matchAll(/^ +case (.+)$/gm)]
    .flatMap(([, cases]) => cases!.split(', '))
    .map(enumCase => enumCase.match(/"(\w+)"/)?.[1] ?? enumCase);
}

export function checkSurfaceModels(): string {
  // The type's name is a key, so that a failure's diff shows it.
  for (const [name, schema] of Object.entries(SCHEMAS)) {
    if (schema instanceof z.ZodEnum) {
      assert.deepEqual(
        { [name]: readRawValues(name).sort() },
        { [name]: [...schema.options].sort() }
      );
    } else {
      const expectedTypes = Object.entries(schema.shape).map(
        ([field, fieldSchema]) => [field, getSwiftType(fieldSchema)]
      );
      assert.deepEqual(
        { [name]: readFieldTypes(name) },
        { [name]: Object.fromEntries(expectedTypes) }
      );
    }
  }
  assert.deepEqual(readFieldTypes('WidgetEntry'), ENTRY_FIELD_TYPES);

  assertIncludesAll(
    [surfaceColors, ...Object.values(toneColors)].flatMap(colors =>
      Object.values(colors)
    ),
    [
      ...readText(IOS_DIRECTORY, 'WayoverWidgets/Theme.swift').matchAll(
        /hex: 0x(\w{6})/g
      ),
    ].map(([, hex]) => `#${hex}`),
    'Theme.swift has colours that the theme lacks'
  );
  return `names, types and optionality in ${Object.keys(SCHEMAS).length + 1} types; colours`;
}
