import type { Me } from '@nightlife/core';
import { type ReactElement, useState } from 'react';

import { CityList } from '@/components/CityList';
import { Fault } from '@/components/Text';
import { useChangeMe } from '@/hooks/useAccount';
import { setCurrentCity } from '@/store/city';

import { AgeStep } from './AgeStep';
import { NameStep } from './NameStep';
import { CodeStep, EmailStep } from './SignInSteps';
import { Step } from './Step';

function CityStep(): ReactElement {
  const change = useChangeMe();
  function choose(homeCity: string): void {
    setCurrentCity(homeCity);
    change.mutate({ homeCity });
  }
  return (
    <Step
      eyebrow="Last step"
      title="Where's home?"
      lead="You can look at any other city from the stamp on every tab."
    >
      <CityList chosenId={change.variables?.homeCity} onChoose={choose} />
      <Fault message={change.error?.message} />
    </Step>
  );
}

function SignIn(): ReactElement {
  // Null until the first step is passed. Returning people pass it without a birth date.
  const [entry, setEntry] = useState<{ birthDate?: string } | null>(null);
  const [email, setEmail] = useState('');

  if (!entry) return <AgeStep onPass={(birthDate) => setEntry({ birthDate })} />;
  if (!email) return <EmailStep onSent={setEmail} onBack={() => setEntry(null)} />;
  return (
    <CodeStep
      email={email}
      birthDate={entry.birthDate}
      onBack={() => setEmail('')}
      onNeedsBirthDate={() => setEntry(null)}
    />
  );
}

export function Onboarding({ me }: { me: Me | undefined }): ReactElement {
  if (!me) return <SignIn />;
  return me.displayName ? <CityStep /> : <NameStep me={me} />;
}
