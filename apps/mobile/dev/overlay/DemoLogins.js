import { useEffect, useState } from 'react';
import { createApiClient } from '../../src/api/client';
import { FieldError } from '../../src/components/common/FieldError';
import { ListCard } from '../../src/components/common/ListCard';
import { ListRow } from '../../src/components/common/ListRow';
import { SectionHeader } from '../../src/components/common/SectionHeader';

export function DemoLogins({ services, onSession }) {
  const [members, setMembers] = useState([]);
  const [error, setError] = useState(null);

  useEffect(() => {
    createApiClient(services).get('/dev/members').then(setMembers, setError);
  }, [services]);

  function signIn(email) {
    createApiClient(services).post('/dev/sessions', { email }).then(onSession, setError);
  }

  return (
    <>
      <SectionHeader title="Sign in as" />
      <FieldError message={error && `${services.apiUrl}: ${error.message}`} />
      <ListCard>
        {members.map(({ email, description }) => (
          <ListRow key={email} title={description} subtitle={email} onPress={() => signIn(email)} />
        ))}
      </ListCard>
    </>
  );
}
