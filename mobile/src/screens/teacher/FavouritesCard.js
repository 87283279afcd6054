import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Chip from '@/components/Chip';
import SchoolSheet from '@/components/form/SchoolSheet';
import { Wrap } from '@/components/Row';
import Text from '@/components/Text';
import { useAddFavouriteMutation, useRemoveFavouriteMutation } from '@/context/school-api';
import { showProblem } from '@/context/toast';

/** Each is saved by itself, as on a school's page, so that saving the form cannot undo one. */
export default function FavouritesCard({ schools }) {
  const dispatch = useDispatch();
  const [add] = useAddFavouriteMutation();
  const [remove] = useRemoveFavouriteMutation();
  const [adding, setAdding] = useState(false);
  const pick = ({ id }) =>
    add({ id })
      .unwrap()
      .catch((error) => dispatch(showProblem(error)));

  return (
    <Card title="Favourite schools">
      <Text kind="small" muted>
        Their jobs come first in your list. A change here is saved at once.
      </Text>
      {schools.length > 0 && (
        <Wrap>
          {schools.map(({ id, name }) => (
            <Chip key={id} removable title={name} onPress={() => remove({ id }).unwrap()} />
          ))}
        </Wrap>
      )}
      <Button small online look="plain" icon="add" title="Add a school" onPress={() => setAdding(true)} />
      {adding && <SchoolSheet onPick={pick} onClose={() => setAdding(false)} />}
    </Card>
  );
}
