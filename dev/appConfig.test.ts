import config from '@/app.config';

test('Android backups are off', () => {
  expect(config.android?.allowBackup).toBe(false);
});

test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'SYSTEM_ALERT_WINDOW'])(
  'the %s permission is blocked',
  (permission) => {
    expect(config.android?.blockedPermissions).toContain(`android.permission.${permission}`);
  },
);
