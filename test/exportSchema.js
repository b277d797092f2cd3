import fs from "node:fs";
import Ajv from "ajv/dist/2020.js";

const validate = new Ajv({ allowUnionTypes: true }).compile(
  JSON.parse(fs.readFileSync("docs/export.schema.json", "utf8")),
);

export const schemaErrors = (contents) => (validate(contents) ? [] : validate.errors);
