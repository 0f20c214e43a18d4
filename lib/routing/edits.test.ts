import {
  buildFlow,
  buildMenuStep,
  buildRingGroupStep,
  buildVoicemailStep,
} from "@/test/factories/routing";

import { convertFlowToDraft, serializeSteps } from "./draft";
import {
  addMenuOption,
  countDependentSteps,
  insertStep,
  listMovePositions,
  moveStep,
  removeStep,
  setMenuOptionDigit,
} from "./edits";
import { connectEdges, findStep, listExits, listReachableSteps } from "./graph";
import {
  flattenNodes,
  getPositionKey,
  layoutFlow,
  listPositions,
  type FlowNode,
  type Position,
} from "./layout";
import { buildTemplateGraph, TEMPLATE_NAMES } from "./templates";
import type { FlowGraph, Step, StepOfType, StepType } from "./types";

const FRONT_DESK = convertFlowToDraft(buildFlow()).graph;

function buildGraph(...steps: Step[]): FlowGraph {
  return convertFlowToDraft(buildFlow({ steps })).graph;
}

/** Step ids in drawing order, with branches in brackets and references after an arrow. */
function formatLayout(graph: FlowGraph): string {
  const formatNodes = (nodes: FlowNode[]): string =>
    nodes
      .map(
        ({ step, isReference, branches }) =>
          (isReference ? "->" : "") +
          step.id +
          branches.map((branch) => `[${formatNodes(branch)}]`).join(""),
      )
      .join(" ");
  return formatNodes(layoutFlow(graph));
}

function getStep(graph: FlowGraph, stepId: string): Step {
  const step = findStep(graph, stepId);
  if (!step) throw new Error(`The graph has no step ${stepId}.`);
  return step;
}

function getPosition(positions: Position[], key: string): Position {
  const position = positions.find((candidate) => getPositionKey(candidate) === key);
  if (!position) throw new Error(`No position has the key ${key}.`);
  return position;
}

describe("layoutFlow", () => {
  it("draws a step that branches share after those branches", () => {
    expect(formatLayout(FRONT_DESK)).toBe("hours[menu[sales][support] voicemail][closed]");
  });

  it("draws a return to a menu as a reference", () => {
    const graph = buildGraph(
      buildMenuStep("menu", ["voicemail", "menu"]),
      buildVoicemailStep("voicemail"),
    );

    expect(formatLayout(graph)).toBe("menu[voicemail][->menu]");
  });

  it("draws the server's default voicemail as a step", () => {
    expect(formatLayout(buildGraph(buildRingGroupStep("sales", null)))).toBe("sales voicemail-0");
  });
});

it("inserts a step at a join for every branch", () => {
  const position = getPosition(listPositions(FRONT_DESK), "noAnswer:sales");

  const { graph, stepId } = insertStep(FRONT_DESK, position, "forward", []);

  expect(formatLayout(graph)).toBe(`hours[menu[sales][support] ${stepId} voicemail][closed]`);
});

it("keeps the default option's path when a menu is removed", () => {
  const graph = removeStep(FRONT_DESK, getStep(FRONT_DESK, "menu"));

  expect(serializeSteps(graph).map(({ id, order }) => `${order}:${id}`)).toEqual([
    "0:hours",
    "1:sales",
    "2:voicemail",
    "3:closed",
  ]);
});

it("counts the steps that a removal also drops", () => {
  expect(countDependentSteps(FRONT_DESK, getStep(FRONT_DESK, "menu"))).toBe(1);
});

it("moves a step to another branch", () => {
  const step = getStep(FRONT_DESK, "support");
  const position = getPosition(listMovePositions(FRONT_DESK, step), "closed:hours");

  expect(formatLayout(moveStep(FRONT_DESK, step, position))).toBe(
    "hours[menu[sales voicemail][->voicemail]][support closed]",
  );
});

it("does not offer a step's own position for a move", () => {
  const graph = buildGraph(
    buildRingGroupStep("first", "second"),
    buildRingGroupStep("second", null),
  );

  expect(listMovePositions(graph, getStep(graph, "second")).map(getPositionKey)).toEqual(["start"]);
});

it("swaps digits when an option takes another option's digit", () => {
  const menu = getStep(FRONT_DESK, "menu") as StepOfType<"ivr">;

  expect(setMenuOptionDigit(menu, 0, "2").config).toMatchObject({
    options: [
      { digit: "2", targetStep: "sales" },
      { digit: "1", targetStep: "support" },
    ],
    defaultDigit: "2",
  });
});

it.each(TEMPLATE_NAMES)("ends every path of the %s template in voicemail", (templateName) => {
  const finalSteps = listReachableSteps(buildTemplateGraph(templateName, ["user-1"])).filter(
    (step) => listExits(step).length === 0,
  );

  expect(new Set(finalSteps.map((step) => step.type))).toEqual(new Set(["voicemail"]));
});

describe("after any sequence of edits", () => {
  const STEP_TYPES: StepType[] = ["hours", "ivr", "ringGroup", "ringGroup", "traversal", "forward"];

  /** A Lehmer generator, so that a seed reproduces its edits. */
  function createPicker(seed: number): <Item>(items: Item[]) => Item {
    let state = seed;
    return <Item>(items: Item[]): Item => {
      state = (state * 48271) % 2147483647;
      return items[state % items.length] as Item;
    };
  }

  function applyRandomEdit(graph: FlowGraph, pickItem: ReturnType<typeof createPicker>): FlowGraph {
    const step = pickItem(listReachableSteps(graph));
    const movePositions = listMovePositions(graph, step);
    const edits = [
      () => insertStep(graph, pickItem(listPositions(graph)), pickItem(STEP_TYPES), []).graph,
    ];
    if (step.type !== "voicemail") edits.push(() => removeStep(graph, step));
    if (movePositions.length > 0) edits.push(() => moveStep(graph, step, pickItem(movePositions)));
    if (step.type === "ivr") {
      edits.push(() => addMenuOption(graph, step, []));
      edits.push(() =>
        connectEdges(
          graph,
          [pickItem(listExits(step)).edge],
          pickItem(listReachableSteps(graph)).id,
        ),
      );
    }
    return pickItem(edits)();
  }

  it("draws each step that is saved exactly once", () => {
    for (let seed = 1; seed <= 60; seed++) {
      const pickItem = createPicker(seed);
      let graph = FRONT_DESK;
      for (let editIndex = 0; editIndex < 15; editIndex++) {
        graph = applyRandomEdit(graph, pickItem);
        const drawnIds = flattenNodes(layoutFlow(graph)).flatMap((node) =>
          node.isReference ? [] : node.step.id,
        );

        expect({ seed, ids: drawnIds.sort() }).toEqual({
          seed,
          ids: serializeSteps(graph)
            .map((step) => step.id)
            .sort(),
        });
      }
    }
  });
});
