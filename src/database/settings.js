/** Returns the stored value of setting `name`, or `defaultValue` if unset. */
export async function getSetting(database, name, defaultValue) {
  const [row] = await database.executeQuery(
    'SELECT value FROM settings WHERE name = ?',
    [name],
  );
  return row ? JSON.parse(row.value) : defaultValue;
}

export function buildSettingUpdate(name, value) {
  return {
    sql: 'INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)',
    parameters: [name, JSON.stringify(value)],
  };
}

export function getBadgeSetting(database) {
  return getSetting(database, 'badgeEnabled', true);
}

export function buildBadgeSettingUpdate(isEnabled) {
  return buildSettingUpdate('badgeEnabled', isEnabled);
}
