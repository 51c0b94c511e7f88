export const en = { profile: 'Profile' };

export const ru = { profile: 'Профиль' };
