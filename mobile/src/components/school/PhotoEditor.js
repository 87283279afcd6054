import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@rules/limits';
import { useAddPhotoMutation, useRemovePhotoMutation } from '@/context/school-api';
import { pickPhoto } from '@/device/pickers';
import { palette } from '@/helpers/theme';
import Button, { IconButton } from '../Button';
import Card from '../Card';
import { useConfirm } from '../Confirm';
import { Refetch } from '../Loaded';
import Progress from '../Progress';
import { Wrap } from '../Row';
import ServerImage from '../ServerImage';

export default function PhotoEditor({ school }) {
  const refetch = use(Refetch);
  const confirm = useConfirm();
  const [addPhoto, { isLoading }] = useAddPhotoMutation();
  const [removePhoto] = useRemovePhotoMutation();
  const [progress, setProgress] = useState(0);

  async function add() {
    const file = await pickPhoto();
    if (file) await addPhoto({ id: school.id, known: school.photos, file, onProgress: setProgress }).unwrap();
  }
  async function remove(path) {
    if (!(await confirm({ title: 'Remove this photo?', message: 'Teachers will no longer see it.', yes: 'Remove' })))
      return;
    await removePhoto({ id: path.split('/').pop() })
      .unwrap()
      .finally(refetch);
  }

  return (
    <Card title="Photos">
      <Wrap>
        {school.photos.map((path, index) => (
          <View key={path}>
            <ServerImage path={path} alt={`Photo ${index + 1}`} style={styles.photo} />
            <View style={styles.remove}>
              <IconButton
                icon="trash-outline"
                color={palette.redDeep}
                label={`Remove photo ${index + 1}`}
                onPress={() => remove(path)}
              />
            </View>
          </View>
        ))}
      </Wrap>
      {isLoading && <Progress label="Uploading" done={progress} />}
      <Button
        online
        look="plain"
        icon="image-outline"
        title="Add a photo"
        disabled={school.photos.length >= LIMITS.photos}
        onPress={add}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 122, height: 92, borderRadius: 12, backgroundColor: palette.mint },
  remove: { position: 'absolute', top: 2, right: 2, borderRadius: 22, backgroundColor: palette.paper },
});
