import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { PRESS_DEBOUNCE_MS } from '@/components/primitives/form/double-tap';
import { PALETTES } from '@/lib/design/tokens';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import {
  phoneMessageSchema,
  PROTOCOL_VERSION,
  watchMessageSchema,
} from '@/lib/watch/protocol/protocol';
import targetConfig from '@/watch/apple/expo-target.config.json';

import { parseNativeSource, type SgNode } from '../../support/native-parser';

const SWIFT_DIRECTORY = 'watch/apple';

function readSwift(fileName: string) {
  return readFileSync(path.join(SWIFT_DIRECTORY, fileName), 'utf8');
}

/** A type in a form that both languages reduce to. An optional field's name ends in `?`. */
type Shape = string | { [key: string]: Shape };

type JsonSchema = z.core.JSONSchema.JSONSchema;

const SWIFT_SCALARS: Record<string, string> = {
  String: 'string',
  Bool: 'boolean',
  Int: 'integer',
  Int64: 'integer',
  Double: 'number',
};

function getSwiftShape(root: SgNode, typeName: string): Shape {
  const [, valueType] = /^\[String: (.+)\]$/.exec(typeName) ?? [];
  if (valueType) return { record: getSwiftShape(root, valueType) };
  if (typeName.startsWith('[')) return { array: getSwiftShape(root, typeName.slice(1, -1)) };
  if (typeName in SWIFT_SCALARS) return SWIFT_SCALARS[typeName];

  const declaration = root
    .findAll({ rule: { kind: 'class_declaration' } })
    .find((node) => node.field('name')?.text() === typeName);
  if (!declaration) throw new Error(`Messages.swift does not declare type "${typeName}"`);
  const cases = declaration.findAll({ rule: { kind: 'enum_entry' } });
  if (cases.length > 0) return cases.map((node) => node.text().replace('case ', '')).join('|');
  return Object.fromEntries(
    declaration.findAll({ rule: { kind: 'property_declaration' } }).map((node) => {
      const [, name, type, optionalMark] = /(\w+): (.+?)(\??)$/.exec(node.text()) ?? [];
      return [name + optionalMark, getSwiftShape(root, type)];
    }),
  );
}

/** Swift holds a union of objects as one struct, with optionals for the fields that differ. */
function getObjectShape(variants: JsonSchema[]): Shape {
  const names = new Set(variants.flatMap(({ properties }) => Object.keys(properties ?? {})));
  return Object.fromEntries(
    [...names].map((name) => {
      const schemas = variants.flatMap(
        ({ properties }) => properties?.[name] ?? [],
      ) as JsonSchema[];
      const isNullable = schemas[0].anyOf?.some(({ type }) => type === 'null');
      const key = isNullable || schemas.length < variants.length ? `${name}?` : name;
      const isDiscriminator = typeof schemas[0].const === 'string';
      return [
        key,
        isDiscriminator
          ? schemas.map((schema) => schema.const).join('|')
          : getSchemaShape(schemas[0]),
      ];
    }),
  );
}

function getSchemaShape(schema: JsonSchema): Shape {
  const variants = schema.oneOf ?? schema.anyOf;
  if (variants) return getObjectShape(variants.filter(({ type }) => type !== 'null'));
  if (schema.enum) return schema.enum.join('|');
  if (schema.properties) return getObjectShape([schema]);
  if (schema.type === 'array') return { array: getSchemaShape(schema.items as JsonSchema) };
  if (schema.type === 'object')
    return { record: getSchemaShape(schema.additionalProperties as JsonSchema) };
  return Number.isInteger(schema.const) ? 'integer' : String(schema.type);
}

describe('the Apple Watch app matches the TypeScript', () => {
  test.each([
    ['PhoneMessage', phoneMessageSchema],
    ['WatchMessage', watchMessageSchema],
  ])('in the fields, types and cases of %s', (typeName, schema) => {
    const root = parseNativeSource('swift', readSwift('Messages.swift'));
    expect(getSwiftShape(root, typeName)).toEqual(getSchemaShape(z.toJSONSchema(schema)));
  });

  test('in the protocol version', () => {
    expect(readSwift('Messages.swift')).toContain(`currentProtocolVersion = ${PROTOCOL_VERSION}\n`);
  });

  test.each(Object.entries(PHASE_LABELS))('in the label of %s', (phase, label) => {
    expect(readSwift('JobTimes.swift')).toContain(`case .${phase}: return "${label}"`);
  });

  test('in its debounce interval', () => {
    expect(readSwift('WatchButton.swift')).toContain(`.milliseconds(${PRESS_DEBOUNCE_MS})`);
  });

  test('in its colours', () => {
    expect(PALETTES.dark).toMatchObject(targetConfig.colors);
  });
});
