import { LOW_RATING } from '@rules/claims';
import Tag from '../Tag';

export default function Rating({ rating }) {
  const low = rating <= LOW_RATING;
  return (
    <Tag tone={low ? 'bad' : 'plain'} icon={low ? 'warning' : 'star'}>
      {`${low ? 'Low rating:' : 'Rated'} ${rating} of 5`}
    </Tag>
  );
}
