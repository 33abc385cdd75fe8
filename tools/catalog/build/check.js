// Checks the library and that its outputs are current, without drawing anything.
import { loadPlans } from "./plans.js";
import { readRecords } from "./records.js";
import { report } from "./report.js";

const records = readRecords();
report((await loadPlans()).map((plan) => ({ plan, ...records[plan.id] })));
