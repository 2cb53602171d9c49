import { useState } from 'react';
import { ListCard } from '../../src/components/common/ListCard';
import { ListRow } from '../../src/components/common/ListRow';
import { SectionHeader } from '../../src/components/common/SectionHeader';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';

const OUTCOMES = [
  { value: 'success', label: 'Success' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'pending', label: 'Pending' },
  { value: 'failure', label: 'Failure' },
];

export function BillingControls({ controls }) {
  const [outcome, setOutcome] = useState(controls.getOutcome);
  const [approvalResult, setApprovalResult] = useState(null);

  function selectOutcome(nextOutcome) {
    controls.setOutcome(nextOutcome);
    setOutcome(nextOutcome);
  }

  async function approvePurchase() {
    const wasPending = await controls.approvePendingPurchase();
    setApprovalResult(wasPending ? 'Approved' : 'No purchase is pending');
  }

  return (
    <>
      <SectionHeader title="Next purchase" />
      <SegmentedControl options={OUTCOMES} value={outcome} onChange={selectOutcome} />
      <ListCard>
        <ListRow
          title="Approve the pending purchase"
          subtitle={approvalResult}
          onPress={approvePurchase}
        />
      </ListCard>
    </>
  );
}
