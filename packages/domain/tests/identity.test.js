import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  buildIdentity,
  buildIdentityProfile,
  findResumeIndex,
  getIdentityProgress,
  listEmptyIkigaiFields,
} from '../src/identity.js';
import { compareIdentities } from '../src/identityHistory.js';

const FATHER = { id: 'role-1', name: 'Father' };
const LISTEN = { id: 'pattern-1', text: 'Listen', habitId: null };

function buildIdentityFrom(valuesBySection) {
  return buildIdentity(
    Object.entries(valuesBySection).map(([section, value]) => ({ section, value })),
  );
}

test('buildIdentityProfile lists roles and patterns as strings', () => {
  const identity = buildIdentityFrom({ roles: [FATHER], building: [LISTEN], 'ikigai.love': 'Sea' });

  assert.deepEqual(buildIdentityProfile(identity), {
    roles: ['Father'],
    why: '',
    ikigai: { love: 'Sea', goodAt: '', paidFor: '', worldNeeds: '', centre: '' },
    breaking: [],
    building: ['Listen'],
  });
});

test('listEmptyIkigaiFields treats white space as empty', () => {
  const ikigai = { love: 'Sea', goodAt: ' \n', paidFor: 'Maps', worldNeeds: 'Calm', centre: '' };

  assert.deepEqual(listEmptyIkigaiFields(ikigai), ['goodAt', 'centre']);
});

describe('getIdentityProgress', () => {
  test('starts with the roles', () => {
    assert.deepEqual(getIdentityProgress(buildIdentityFrom({})), {
      completedSections: [],
      completedCount: 0,
      sectionCount: 4,
      nextSection: 'roles',
    });
  });

  test('returns to a section that was skipped', () => {
    const identity = buildIdentityFrom({ roles: [FATHER], why: '  ', building: [LISTEN] });

    assert.equal(getIdentityProgress(identity).nextSection, 'why');
  });

  test('does not count an Ikigai without its centre', () => {
    const identity = buildIdentityFrom({ 'ikigai.love': 'Sea' });

    assert.equal(getIdentityProgress(identity).completedCount, 0);
  });

  test('has no next section when all four are written', () => {
    const identity = buildIdentityFrom({
      roles: [FATHER],
      why: 'Family',
      'ikigai.centre': 'Teach',
      building: [LISTEN],
    });

    assert.equal(getIdentityProgress(identity).nextSection, null);
  });
});

describe('findResumeIndex', () => {
  test('returns the index of the first blank answer', () => {
    assert.equal(findResumeIndex(['Fitness', ' ', '']), 1);
  });

  test('returns the answer count when none is blank', () => {
    assert.equal(findResumeIndex(['Fitness', 'Energy']), 2);
  });
});

describe('compareIdentities', () => {
  function compareSections(pastSections, currentSections) {
    return compareIdentities(buildIdentityFrom(pastSections), buildIdentityFrom(currentSections));
  }

  test('reports both versions of a changed why', () => {
    const { why } = compareSections({ why: 'Money' }, { why: 'Family' });

    assert.deepEqual(why, [{ status: 'changed', pastText: 'Money', currentText: 'Family' }]);
  });

  test('ignores a change of spacing', () => {
    const { changeCount } = compareSections({ why: 'My family' }, { why: 'My\nfamily ' });

    assert.equal(changeCount, 0);
  });

  test('omits Ikigai fields that were never written', () => {
    const { ikigai } = compareSections({}, { 'ikigai.love': 'Sea' });

    assert.deepEqual(ikigai, [
      { field: 'love', status: 'added', pastText: '', currentText: 'Sea' },
    ]);
  });

  test('reports a renamed role as one change', () => {
    const { roles } = compareSections({ roles: [FATHER] }, { roles: [{ ...FATHER, name: 'Dad' }] });

    assert.deepEqual(roles, [{ status: 'changed', pastText: 'Father', currentText: 'Dad' }]);
  });

  test('lists removed items after the current ones', () => {
    const coach = { id: 'role-2', name: 'Coach' };

    const { roles } = compareSections({ roles: [FATHER] }, { roles: [coach] });

    assert.deepEqual(roles, [
      { status: 'added', pastText: '', currentText: 'Coach' },
      { status: 'removed', pastText: 'Father', currentText: '' },
    ]);
  });

  test('treats a role that was deleted and added again as unchanged', () => {
    const { roles } = compareSections(
      { roles: [FATHER] },
      { roles: [{ ...FATHER, id: 'role-9' }] },
    );

    assert.deepEqual(roles, [{ status: 'unchanged', pastText: 'Father', currentText: 'Father' }]);
  });

  test('counts the changes of all sections', () => {
    const { changeCount } = compareSections(
      { roles: [FATHER], why: 'Money' },
      { roles: [FATHER], building: [LISTEN], 'ikigai.centre': 'Teach' },
    );

    assert.equal(changeCount, 3);
  });
});
