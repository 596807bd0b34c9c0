import { randomUUID } from 'node:crypto';

import { DEFAULT_STAY_FIELDS } from '@wayover/shared';

import { listStayConflicts } from '../stayConflicts';
import { applyStayMutations, buildSaveMutations } from '../stayMutations';

const TODAY = '2027-04-15';

function buildMutations(stays, fields) {
  const draft = { ...DEFAULT_STAY_FIELDS, ...fields };
  return buildSaveMutations(stays, draft, TODAY, randomUUID);
}

function applySave(stays, fields) {
  return applyStayMutations(stays, buildMutations(stays, fields));
}

describe('unsent changes', () => {
  it('base each edit on the version before it', () => {
    const stays = applySave([], { entryDate: TODAY });
    const [edit] = buildMutations(stays, { ...stays[0], note: 'Work' });
    expect(edit.baseVersion).toBe(stays[0].version);
    expect(edit.stay.version).not.toBe(stays[0].version);
  });

  it('leave one stay after three round trips on one day', () => {
    let stays = [];
    for (let tripIndex = 0; tripIndex < 3; tripIndex++) {
      stays = applySave(stays, { entryDate: TODAY });
      stays = applySave(stays, { ...stays[0], exitDate: TODAY });
    }
    expect(stays).toMatchObject([{ entryDate: TODAY, exitDate: TODAY }]);
  });
});

describe('conflicts', () => {
  const createItem = (status, note) => ({
    status,
    error: status === 'refused' ? { status: 409 } : null,
    payload: { type: 'save', stay: { id: 'stay', note } },
  });

  it('show only the last refused edit of a stay', () => {
    const items = [
      createItem('refused', 'First'),
      createItem('refused', 'Last'),
    ];
    expect(listStayConflicts(items)).toMatchObject([
      { mutation: { stay: { note: 'Last' } } },
    ]);
  });

  it('are hidden while a later edit of the stay is pending', () => {
    const items = [
      createItem('refused', 'First'),
      createItem('pending', 'Last'),
    ];
    expect(listStayConflicts(items)).toEqual([]);
  });
});
