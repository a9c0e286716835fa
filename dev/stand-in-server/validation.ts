import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApiDocument from '../../server/openapi.json';
import { ApiError } from './ApiError';
import { countJsonBytes, MAX_RECORD_BYTES } from './limits';
import type { Schemas, SyncRecord } from './types';

type RejectedResult = Schemas['RejectedResult'];

/** A push validates each record, and then its `data`, in separate steps. */
function createValidator(): Ajv {
  const { schemas } = structuredClone(openApiDocument.components);
  Object.assign(schemas.PushRequest.properties.records, {
    items: { type: 'object' },
  });
  Object.assign(schemas.SyncRecord.properties, { data: { type: 'object' } });
  return addFormats(new Ajv({ strict: false })).addSchema(
    { components: { schemas } },
    'api',
  );
}

const validator = createValidator();

function findSchemaViolation(
  schemaName: string,
  value: unknown,
): string | undefined {
  const isValid = validator.validate(
    `api#/components/schemas/${schemaName}`,
    value,
  );
  return isValid ? undefined : validator.errorsText();
}

export function parseBody<Name extends keyof Schemas>(
  schemaName: Name,
  body: unknown,
): Schemas[Name] {
  const violation = findSchemaViolation(schemaName, body);
  if (violation) {
    throw new ApiError(422, 'validationFailed', violation);
  }
  return body as Schemas[Name];
}

export function parseInteger(parameterName: string, value: unknown): number {
  if (!/^\d+$/.test(String(value))) {
    throw new ApiError(
      422,
      'validationFailed',
      `${parameterName} must be a non-negative integer, received ${value}`,
    );
  }
  return Number(value);
}

/** Applies the rules that openapi.json expresses, which exclude the ranges of decimal strings. */
export function findRecordRejection(
  record: SyncRecord,
): RejectedResult | undefined {
  const violation =
    findSchemaViolation('SyncRecord', record) ?? findDataViolation(record);
  if (violation) {
    return { status: 'rejected', code: 'recordInvalid', message: violation };
  }
  if (countJsonBytes(record.data) > MAX_RECORD_BYTES) {
    const message = `data must be at most ${MAX_RECORD_BYTES} bytes`;
    return { status: 'rejected', code: 'recordTooLarge', message };
  }
}

function findDataViolation({
  type,
  deleted,
  data,
}: SyncRecord): string | undefined {
  const schemaName = `${type[0].toUpperCase()}${type.slice(1)}Data`;
  return deleted ? undefined : findSchemaViolation(schemaName, data);
}
