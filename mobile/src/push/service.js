import { Platform } from 'react-native';
import { credentials, http } from '@/net/http';
import { stored } from '@/device/storage';
import { SERVER_URL } from '@/helpers/server-address';
import { createPushService } from './create-service';
import { tray } from './tray';

export const pushService = createPushService({
  url: SERVER_URL,
  platform: Platform.OS,
  http,
  credentials,
  tray,
  memory: stored.shownAlerts,
});
