import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { FeedList } from './FeedList';
import { Button } from '../../components/Button';

export function StaffFeedScreen({ navigation }) {
  const { t } = useTranslation();
  const writeButton = (
    <Button
      icon={Plus}
      label={t('subsidies.staff.write')}
      onPress={() => navigation.navigate('FeedPostForm')}
    />
  );
  return <FeedList footer={writeButton} />;
}
