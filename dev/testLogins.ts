export interface Login {
  email: string;
  password: string;
}

export const TEST_PASSWORD = 'lakeside-demo-2468';

function createLogin(fullName: string, email: string): Login & { fullName: string } {
  return { fullName, email, password: TEST_PASSWORD };
}

/** The accounts of the demo organization. */
export const TEST_LOGINS = {
  admin: createLogin('Peter Ouma', 'peter@lakeside.example.org'),
  chw: createLogin('Amina Odhiambo', 'amina@lakeside.example.org'),
  secondChw: createLogin('David Mutua', 'david@lakeside.example.org'),
  /** Last synced 9 days before the demo data was loaded. Signing in as this user ends that state. */
  unsyncedChw: createLogin('Esther Njeri', 'esther@lakeside.example.org'),
  deactivatedChw: createLogin('Samuel Okoth', 'samuel@lakeside.example.org'),
};

export type TestUser = keyof typeof TEST_LOGINS;
