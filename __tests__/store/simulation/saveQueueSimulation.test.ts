import type { Design, DesignCommand, DesignSpec } from '@patiowright/core';
import fc from 'fast-check';
import { createDesign, signUpTeammate, type ApiUser } from '../../../dev/apiClient';
import { deleteDesignOnServer, listVersionSpecs, releaseLock, acquireLock } from '../../support/saving';
import { createUser } from '../../support/server';
import type { NetworkFault } from './injectFaults';
import { SimulatedMember } from './SimulatedMember';

const SEED = 20270108;
const SAVE_COUNT_PER_MEMBER = 500;
const DESIGN_COUNT = 8;
const DELETION_STEP_INDEX = 200;
const TIMEOUT_MS = 180_000;

/** The section depth in a saved spec identifies the member who saved it. */
const MEMBER_DEPTHS_IN = [31, 32];

const faultArbitrary = fc.oneof(
  { weight: 9, arbitrary: fc.constant<NetworkFault>('none') },
  { weight: 1, arbitrary: fc.constantFrom<NetworkFault>('dropRequest', 'dropReply', 'expireToken') },
);

/** Each step saves one design, after an optional event. */
const stepArbitrary = fc.record({
  designIndex: fc.nat(DESIGN_COUNT - 1),
  event: fc.oneof(
    { weight: 40, arbitrary: fc.constant('none') },
    { weight: 1, arbitrary: fc.constant('restart') },
    { weight: 2, arbitrary: fc.constant('moveLock') },
  ),
});

function sampleValues<Value>(arbitrary: fc.Arbitrary<Value>, memberIndex: number): Value[] {
  return fc.sample(arbitrary, { seed: SEED + memberIndex, numRuns: SAVE_COUNT_PER_MEMBER, unbiased: true });
}

function buildUniqueEdit(memberIndex: number, stepIndex: number): DesignCommand {
  const size = { widthIn: 100 + (stepIndex % 100), heightIn: 30 + Math.floor(stepIndex / 100) };
  return { type: 'resizeSection', sectionId: 'section-1', ...size, depthIn: MEMBER_DEPTHS_IN[memberIndex] };
}

function filterByMember(specs: DesignSpec[], memberIndex: number): DesignSpec[] {
  return specs.filter(spec => spec.sections[0].depthIn === MEMBER_DEPTHS_IN[memberIndex]);
}

/** Runs one member's steps. The first member deletes `designs[0]` at `DELETION_STEP_INDEX`; both keep saving to it. */
async function runMember(user: ApiUser, memberIndex: number, designs: Design[]): Promise<SimulatedMember> {
  const member = await SimulatedMember.start(user, designs, sampleValues(faultArbitrary, memberIndex));
  let lockedDesignId = designs[1].id;

  for (const [stepIndex, { designIndex, event }] of sampleValues(stepArbitrary, memberIndex).entries()) {
    if (memberIndex === 0 && stepIndex === DELETION_STEP_INDEX) {
      await deleteDesignOnServer(user, designs[0].id);
    }
    if (event !== 'none') {
      await releaseLock(user, lockedDesignId);
    }
    if (event === 'restart') {
      await member.restartApp();
    } else if (event === 'moveLock' && designIndex > 0) {
      lockedDesignId = designs[designIndex].id;
      await acquireLock(user, lockedDesignId);
    }
    await member.saveEdit(designs[designIndex].id, buildUniqueEdit(memberIndex, stepIndex));
  }

  await releaseLock(user, lockedDesignId);
  return member;
}

test(
  'stores each of 1,000 saves once and in order, or keeps it as the draft, under faults',
  async () => {
    const admin = await createUser({ plan: 'pro' });
    const users = [admin, await signUpTeammate(admin)];
    const designs = await Promise.all(Array.from({ length: DESIGN_COUNT }, () => createDesign(admin)));
    const [deletedDesign, ...keptDesigns] = designs;

    const members = await Promise.all(users.map((user, memberIndex) => runMember(user, memberIndex, designs)));
    await Promise.all(members.map(member => member.drainQueue()));

    for (const { id: designId } of keptDesigns) {
      const storedSpecs = await listVersionSpecs(admin, designId);
      members.forEach((member, memberIndex) =>
        expect(filterByMember(storedSpecs, memberIndex)).toEqual(member.listSavedSpecs(designId)),
      );
    }
    for (const member of members) {
      expect(member.readDrafts()).toMatchObject([
        { designId: deletedDesign.id, spec: member.listSavedSpecs(deletedDesign.id).at(-1) },
      ]);
    }
  },
  TIMEOUT_MS,
);
