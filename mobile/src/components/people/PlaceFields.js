import { useFormikContext } from 'formik';
import { useState } from 'react';
import { LIMITS } from '@rules/limits';
import Button, { IconButton } from '../Button';
import Card from '../Card';
import { useFormField } from '../form/Field';
import { SheetField } from '../form/PickerField';
import PlaceSheet from '../form/PlaceSheet';
import TextField from '../form/TextField';
import Row from '../Row';
import Text from '../Text';
import { palette } from '@/helpers/theme';

// The parts of Preferences that are about places.

const USUAL_RADIUS_KM = 10;

export function HomeField({ question }) {
  const { values, setValues } = useFormikContext();
  const errors = [useFormField('home_lat').error, useFormField('home_lng').error];
  const pick = ({ label, lat, lng }) => setValues({ ...values, home_label: label, home_lat: lat, home_lng: lng });
  const hint = values.home_label ? `We could not place ${values.home_label}. Choose the nearest town.` : undefined;
  return (
    <SheetField
      label="Home"
      hint={values.home_lat ? 'Travel times are from here.' : hint}
      error={errors.find(Boolean)}
      chosen={values.home_lat ? (values.home_label ?? `${values.home_lat}, ${values.home_lng}`) : undefined}
      sheet={(close) => <PlaceSheet title={question} onPick={pick} onClose={close} />}
    />
  );
}

export function AreasCard() {
  const { value: areas, set } = useFormField('preferred_areas');
  const [adding, setAdding] = useState(false);
  return (
    <Card title="Preferred areas">
      <Text kind="small" muted>
        {`Up to ${LIMITS.areas}. Schools in these areas match however long the journey is.`}
      </Text>
      {areas.map((area, index) => [
        <Row key={`${index} name`} icon="location" title={area.label}>
          <IconButton
            icon="trash-outline"
            color={palette.redDeep}
            label={`Remove ${area.label}`}
            onPress={() => set(areas.filter((other) => other !== area))}
          />
        </Row>,
        <TextField
          key={`${index} radius`}
          name={`preferred_areas[${index}].radius_km`}
          label={`Radius around ${area.label} (km)`}
          inputMode="numeric"
        />,
      ])}
      <Button
        small
        look="plain"
        icon="add"
        title="Add an area"
        disabled={areas.length >= LIMITS.areas}
        onPress={() => setAdding(true)}
      />
      {adding && (
        <PlaceSheet
          title="Add an area"
          onPick={(place) => set([...areas, { ...place, radius_km: USUAL_RADIUS_KM }])}
          onClose={() => setAdding(false)}
        />
      )}
    </Card>
  );
}
