import { readFileSync } from 'node:fs';
import path from 'node:path';
import { validateXML } from 'xmllint-wasm';

export async function listSchemaErrors(bytes, schemaName) {
  const schemaPath = path.join(process.env.FIXTURE_DIRECTORY, `bank-files/xsd/${schemaName}.xsd`);
  const { errors } = await validateXML({
    xml: Buffer.from(bytes).toString(),
    schema: readFileSync(schemaPath, 'utf8'),
  });
  return errors.map(error => error.message);
}
