import fc from "fast-check";
import { splitValues } from "./splitValues";
import { createAsyncStorageStandIn } from "./standIns/asyncStorage";
import { createFaultyRun, FAULT_KINDS } from "./standIns/faults";
import { settle } from "../data/testing";

const PART_LENGTH = 8;
const text = fc.string({
  unit: fc.constantFrom("a", "b", "\n", "é", "海", "🌊"),
  maxLength: 40,
  size: "max",
});

let backend;
const open = (through = backend) => splitValues(through, PART_LENGTH);
beforeEach(() => {
  backend = createAsyncStorageStandIn();
});

test("any text comes back as it was stored, and removing it leaves nothing", () =>
  fc.assert(
    fc.asyncProperty(fc.array(text), async (values) => {
      const storage = open();
      for (const value of values) {
        await storage.set("key", value);
        expect(await open().get("key")).toBe(value);
      }
      await storage.remove("key");
      expect([await storage.get("key"), backend.rows.size]).toEqual([null, 0]);
    }),
    { seed: 1 },
  ));

test("failures and kills during writes never leave a mix of two values", () => {
  const write = fc.record({ value: text, kind: fc.constantFrom(...FAULT_KINDS), at: fc.nat(3) });
  return fc.assert(
    fc.asyncProperty(text, fc.array(write), async (first, writes) => {
      const run = createFaultyRun();
      const storage = open(run.wrap(backend));
      await storage.set("key", first);
      for (const { value, ...fault } of writes) {
        const old = await open().get("key");
        run.plan(fault);
        storage.set("key", value).catch(() => {});
        await settle();
        expect([old, value]).toContain(await open().get("key"));
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("deleted text that a kill left in an idle slot goes with the next write", async () => {
  await open().set("key", "38.7,-9.1 tail");
  jest.spyOn(backend, "multiRemove").mockRejectedValueOnce(new Error("killed"));
  await open().set("key", "no place, tail");
  expect([...backend.rows.values()].join()).toContain("38.7");
  await open().set("key", "no place, end");
  expect([...backend.rows.values()].join()).not.toContain("38.7");
});

test("adding to the end of a large value rewrites only its tail", async () => {
  const storage = open();
  await storage.set("key", "x".repeat(81));
  const [setItem, multiSet] = [jest.spyOn(backend, "setItem"), jest.spyOn(backend, "multiSet")];
  await storage.set("key", `${"x".repeat(81)}y`);
  expect(setItem.mock.calls).toEqual([["key", "parts:aaaaaaaaaa\nxy"]]);
  expect(multiSet).not.toHaveBeenCalled();
});

test("a missing part can't pass for valid JSON", async () => {
  await open().set("key", JSON.stringify("x".repeat(40)));
  backend.rows.delete("key#2a");
  const value = await open().get("key");
  expect(() => JSON.parse(value)).toThrow();
});
