import { newProperty, propertyDetails } from '@doorsill/domain/schemas/properties.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { deviceTimeZone } from '../../config/timeZones';
import { toast } from '../../context/toast';
import { createProperty, editProperty } from '../../stores/properties/commands';
import { keepDraft, readDraft } from '../../stores/properties/draft';
import { newId } from '../../utils/newId';
import { useUpgradeDetour } from '../plan/useUpgradeDetour';
import { useCheckedForm } from '../useCheckedForm';

const blankFields = () => ({
  name: '',
  type: 'apartment',
  addressText: '',
  units: '',
  timeZone: deviceTimeZone(),
});

/** `startOver` is there while the form shows a draft from an earlier visit. */
export function useNewPropertyForm() {
  const navigation = useNavigation();
  const withUpgrade = useUpgradeDetour();
  const [propertyId] = useState(newId);
  const [draft, setDraft] = useState(readDraft);

  const form = useCheckedForm({
    schema: newProperty,
    defaultValues: draft ?? blankFields(),
    async onSubmit(fields) {
      await withUpgrade(() => createProperty(propertyId, fields), keepTyped);
      keepDraft(null);
      toast('Property saved');
      navigation.replace('Property', { propertyId });
    },
  });

  function keepTyped() {
    keepDraft(form.getValues());
    form.reset(form.getValues());
  }

  function startOver() {
    keepDraft(null);
    setDraft(null);
    form.reset(blankFields());
  }

  return { form, startOver: draft && startOver };
}

export function useEditPropertyForm({ id: propertyId, name, type, addressText, timeZone }) {
  const navigation = useNavigation();
  return useCheckedForm({
    schema: propertyDetails,
    defaultValues: { name, type, addressText, timeZone },
    async onSubmit(fields) {
      await editProperty(propertyId, fields);
      toast('Changes saved');
      navigation.popTo('Property', { propertyId });
    },
  });
}
