import { zodResolver } from '@hookform/resolvers/zod';
import type { Me } from '@nightlife/core';
import { displayNameSchema } from '@nightlife/core/schemas';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Row } from '@/components/Row';
import { Fault } from '@/components/Text';
import { pickMedia } from '@/device/picker';
import { useChangeMe, useSetPhoto } from '@/hooks/useAccount';
import { showFailure, showToast } from '@/store/toast';
import { space } from '@/theme';

import { Step } from './Step';

const resolver = zodResolver(z.object({ displayName: displayNameSchema }));

export function NameStep({ me }: { me: Me }): ReactElement {
  const change = useChangeMe();
  const setPhoto = useSetPhoto();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { displayName: '' } });
  const { field, fieldState } = useController({ control, name: 'displayName' });
  const submit = handleSubmit((name) => change.mutate(name));

  async function choosePhoto(): Promise<void> {
    const picked = await pickMedia('gallery-photo');
    if (picked === 'denied') showToast('Allow access to your photos to add one.');
    else if (picked !== 'cancelled') setPhoto.mutate(picked);
  }

  return (
    <Step
      eyebrow="You're in"
      title="What do we call you?"
      lead="Your name and photo show on your posts. The photo is optional."
    >
      <Row gap={space.lg}>
        <Avatar name={field.value || me.email} url={me.photoUrl} size={64} />
        <Button
          outline
          icon="image-outline"
          label={me.photoUrl ? 'Change photo' : 'Add a photo'}
          busy={setPhoto.isPending}
          onPress={() => choosePhoto().catch(showFailure)}
        />
      </Row>
      <Fault message={setPhoto.error?.message} />
      <Field
        label="Display name"
        autoFocus
        autoComplete="name"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submit()}
        fault={fieldState.error?.message ?? change.error?.message}
      />
      <Button
        label="Continue"
        busy={change.isPending}
        disabled={setPhoto.isPending}
        onPress={submit}
      />
    </Step>
  );
}
