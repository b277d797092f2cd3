import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

import { DISTORTION_CODES } from "../constants/distortions.js";
import { detectDistortions } from "../utils/distortions/index.js";

const USAGE = `Usage: npm run score -- THOUGHTS REFRAMES [--development]

THOUGHTS       JSON lines of { "text", "codes" }
REFRAMES       JSON lines of { "text" }: balanced wording, where any flag is a false alarm
--development  leave out the held-out third, for use while changing patterns`;

// A hash of the text keeps each row on its side however the file is ordered or grown.
function isHeldOut({ text }) {
  return createHash("sha256").update(text).digest().readUInt32BE(0) % 3 === 0;
}

function parseRow(line, needsCodes) {
  try {
    const row = JSON.parse(line);
    const hasCodes = !needsCodes || Array.isArray(row.codes);
    return typeof row.text === "string" && hasCodes ? row : null;
  } catch {
    return null;
  }
}

function readRows(path, { needsCodes }) {
  return readFileSync(path, "utf8")
    .split("\n")
    .flatMap((line, index) => {
      if (line.trim() === "") return [];
      const row = parseRow(line, needsCodes);
      if (!row) throw new Error(`${path}: line ${index + 1} is not a valid row`);
      return [row];
    });
}

function share(part, whole) {
  return whole === 0 ? 0 : part / whole;
}

function scoreCode(code, thoughts) {
  const labelled = thoughts.filter(({ codes }) => codes.includes(code));
  const flagged = thoughts.filter(({ flags }) => flags.includes(code));
  const right = flagged.filter(({ codes }) => codes.includes(code)).length;
  return {
    code,
    rows: labelled.length,
    precision: share(right, flagged.length),
    recall: share(right, labelled.length),
    f1: share(2 * right, flagged.length + labelled.length),
  };
}

function printLine(cells) {
  console.log(cells.map((cell) => String(cell).padStart(10)).join(""));
}

function withFlags(row) {
  return { ...row, flags: detectDistortions(row.text) };
}

function report(title, thoughts, reframes) {
  const flagged = thoughts.map(withFlags);
  const scores = DISTORTION_CODES.map((code) => scoreCode(code, flagged)).filter(
    ({ rows }) => rows > 0,
  );
  const f1Sum = scores.reduce((sum, { f1 }) => sum + f1, 0);
  const alarms = reframes.map(withFlags).filter(({ flags }) => flags.length > 0);
  const alarmPercent = 100 * share(alarms.length, reframes.length);

  console.log(`${title}: ${thoughts.length} thoughts, ${reframes.length} rewrites`);
  printLine(["code", "rows", "precision", "recall", "F1"]);
  for (const { code, rows, precision, recall, f1 } of scores) {
    printLine([code, rows, ...[precision, recall, f1].map((n) => n.toFixed(2))]);
  }
  console.log(`Macro-F1 ${share(f1Sum, scores.length).toFixed(3)}`);
  console.log(`False alarms ${alarmPercent.toFixed(1)}%\n`);
}

function main(args) {
  const paths = args.filter((arg) => arg !== "--development");
  if (paths.length !== 2) throw new Error(USAGE);
  const thoughts = readRows(paths[0], { needsCodes: true });
  const reframes = readRows(paths[1], { needsCodes: false });
  const reportPart = (title, belongs) =>
    report(title, thoughts.filter(belongs), reframes.filter(belongs));

  reportPart("Development", (row) => !isHeldOut(row));
  if (args.includes("--development")) return;
  reportPart("Held out", isHeldOut);
  reportPart("All rows", () => true);
}

try {
  main(process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
