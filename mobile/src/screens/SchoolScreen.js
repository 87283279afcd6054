import { router, useLocalSearchParams } from 'expo-router';
import { SCHOOL_TYPES } from '@rules/catalogue';
import { IconButton } from '@/components/Button';
import Card from '@/components/Card';
import Contact from '@/components/Contact';
import Loaded from '@/components/Loaded';
import { Wrap } from '@/components/Row';
import Carousel from '@/components/school/Carousel';
import Directions from '@/components/school/Directions';
import SchoolDesk from '@/components/school/SchoolDesk';
import Screen, { Body } from '@/components/Screen';
import Tag from '@/components/Tag';
import Text from '@/components/Text';
import SchoolFeedback from '@/components/timesheets/SchoolFeedback';
import Toggle from '@/components/Toggle';
import { useAddFavouriteMutation, useRemoveFavouriteMutation, useSchoolQuery } from '@/context/school-api';
import { useMe } from '@/hooks/useMe';
import { useOffline } from '@/hooks/useOffline';

const contactRows = ({ id, role, phone, email }) => <Contact key={id} name={role} phone={phone} email={email} />;

/** What is needed at the gate comes first: whom to ring, and how to get in. */
export default function SchoolScreen() {
  const { id } = useLocalSearchParams();
  const coordinating = useMe().role === 'coordinator';
  const offline = useOffline();
  const query = useSchoolQuery(id);
  const [addFavourite] = useAddFavouriteMutation();
  const [removeFavourite] = useRemoveFavouriteMutation();

  const favour = (on) => (on ? addFavourite : removeFavourite)({ id }).unwrap().then(query.refetch);
  const edit = () => router.push({ pathname: '/school-form', params: { id } });

  return (
    <Screen
      title="School"
      actions={coordinating && <IconButton icon="create-outline" label="Edit school" onPress={edit} />}
    >
      <Body>
        <Loaded query={query}>
          {(school) => (
            <>
              <Card title={school.name}>
                <Wrap>
                  <Tag tone="good">{SCHOOL_TYPES[school.type]}</Tag>
                  {Boolean(school.archived_at) && <Tag>Archived</Tag>}
                </Wrap>
                {school.contacts.slice(0, 1).map(contactRows)}
                {!coordinating && (
                  <Toggle
                    icon={school.favourite ? 'heart' : 'heart-outline'}
                    title="Favourite"
                    detail="Its jobs come first in your list"
                    value={school.favourite}
                    onChange={favour}
                  />
                )}
              </Card>
              {Boolean(school.procedures) && (
                <Card title="Procedures">
                  <Text selectable>{school.procedures}</Text>
                </Card>
              )}
              {school.contacts.length > 1 && (
                <Card title="More contacts">{school.contacts.slice(1).map(contactRows)}</Card>
              )}
              {school.photos.length > 0 && !offline && (
                <Carousel key={school.photos.join()} photos={school.photos} name={school.name} />
              )}
              <Directions school={school} />
              {coordinating && <SchoolFeedback schoolId={id} />}
              {coordinating && <SchoolDesk school={school} />}
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
