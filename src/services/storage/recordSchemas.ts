import openApiDocument from '../../../server/openapi.json';
import type { RecordType } from '../../domain/records';

/** The part of JSON Schema that the record models use. */
interface Schema {
  $ref?: string;
  type?: string;
  enum?: unknown[];
  const?: unknown;
  anyOf?: Schema[];
  discriminator?: { propertyName: string; mapping: Record<string, string> };
  properties?: Record<string, Schema>;
  items?: Schema;
  prefixItems?: Schema[];
}

type JsonObject = Record<string, unknown>;

const SCHEMAS_BY_NAME = openApiDocument.components.schemas as Record<
  string,
  Schema
>;
const ANY_VALUE: Schema = {};
const NO_VALUE: Schema = { enum: [] };

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function getRecordSchema(type: RecordType): Schema {
  return SCHEMAS_BY_NAME[`${type[0].toUpperCase()}${type.slice(1)}Data`];
}

/** Follows references, nullable wrappers and discriminated unions to the schema of `value`. */
function resolveSchema(schema: Schema, value: unknown): Schema {
  if (schema.$ref) {
    const name = schema.$ref.slice(schema.$ref.lastIndexOf('/') + 1);
    return resolveSchema(SCHEMAS_BY_NAME[name], value);
  }
  if (schema.discriminator && isJsonObject(value)) {
    const { mapping, propertyName } = schema.discriminator;
    const $ref = mapping[String(value[propertyName])];
    return $ref ? resolveSchema({ $ref }, value) : NO_VALUE;
  }
  if (schema.anyOf) {
    const members = schema.anyOf.filter(member => member.type !== 'null');
    return value !== null && members.length === 1
      ? resolveSchema(members[0], value)
      : ANY_VALUE;
  }
  return schema;
}

function getItemSchema(arraySchema: Schema, index: number): Schema {
  return arraySchema.prefixItems?.[index] ?? arraySchema.items ?? ANY_VALUE;
}

function containsUnknownEnumValue(
  unresolvedSchema: Schema,
  value: unknown,
): boolean {
  const schema = resolveSchema(unresolvedSchema, value);
  const knownValues = 'const' in schema ? [schema.const] : schema.enum;
  if (knownValues) {
    return !knownValues.includes(value);
  }
  if (Array.isArray(value)) {
    return value.some((item, index) =>
      containsUnknownEnumValue(getItemSchema(schema, index), item),
    );
  }
  return (
    isJsonObject(value) &&
    Object.keys(value).some(name =>
      containsUnknownEnumValue(
        schema.properties?.[name] ?? ANY_VALUE,
        value[name],
      ),
    )
  );
}

/** Items correspond by their id; without one, by index while the length is unchanged. */
function findStoredItem(
  storedItems: unknown[],
  items: unknown[],
  index: number,
): unknown {
  const item = items[index];
  const idField = ['id', 'productId'].find(
    name => isJsonObject(item) && item[name],
  );
  if (idField && isJsonObject(item)) {
    return storedItems.find(
      stored => isJsonObject(stored) && stored[idField] === item[idField],
    );
  }
  return storedItems.length === items.length ? storedItems[index] : undefined;
}

function mergeUnknownFields(
  unresolvedSchema: Schema,
  storedValue: unknown,
  value: unknown,
): unknown {
  if (value === storedValue || typeof value !== 'object') {
    return value;
  }
  const schema = resolveSchema(unresolvedSchema, value);
  if (Array.isArray(value) && Array.isArray(storedValue)) {
    return value.map((item, index) =>
      mergeUnknownFields(
        getItemSchema(schema, index),
        findStoredItem(storedValue, value, index),
        item,
      ),
    );
  }
  const { properties } = schema;
  const isSameModel = resolveSchema(unresolvedSchema, storedValue) === schema;
  if (
    !properties ||
    !isSameModel ||
    !isJsonObject(value) ||
    !isJsonObject(storedValue)
  ) {
    return value;
  }
  const mergedValue = { ...value };
  for (const [name, storedField] of Object.entries(storedValue)) {
    mergedValue[name] = properties[name]
      ? mergeUnknownFields(properties[name], storedField, value[name])
      : value[name] ?? storedField;
  }
  return mergedValue;
}

/** Whether a newer version of the app wrote an enum value that this version cannot handle. */
export function hasUnknownEnumValue(
  type: RecordType,
  data: JsonObject,
): boolean {
  return containsUnknownEnumValue(getRecordSchema(type), data);
}

/** Returns `data` plus the fields of `storedData`, at any depth, that this version does not know. */
export function preserveUnknownFields(
  type: RecordType,
  storedData: JsonObject,
  data: JsonObject,
): JsonObject {
  return mergeUnknownFields(
    getRecordSchema(type),
    storedData,
    data,
  ) as JsonObject;
}
