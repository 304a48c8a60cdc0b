import type { Step } from '../steps';

export const proofs: Step[] = [
  `CREATE TABLE held_photos (
    id TEXT PRIMARY KEY,
    ownerId TEXT NOT NULL,
    photoKey TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  `CREATE INDEX held_photos_owner ON held_photos (ownerId)`,

  `CREATE TABLE photo_prints (
    photoHash TEXT PRIMARY KEY,
    family TEXT NOT NULL,
    tone INTEGER,
    print TEXT
  )`,
  `CREATE INDEX photo_prints_family ON photo_prints (family)`,
  `CREATE INDEX photo_prints_tone ON photo_prints (tone)`,
  // A job takes the prints of the photos that are already stored.
  `INSERT INTO photo_prints (photoHash, family)
    SELECT DISTINCT photoHash, photoHash FROM payments WHERE photoHash IS NOT NULL`,

  `CREATE TABLE photo_readings (
    photoHash TEXT NOT NULL,
    branchId TEXT NOT NULL REFERENCES branches (id),
    amount INTEGER,
    transferDate TEXT,
    bankReference TEXT,
    referenceKey TEXT,
    account TEXT NOT NULL CHECK (account IN ('agrees', 'differs', 'unread')),
    expiresAt TEXT,
    PRIMARY KEY (photoHash, branchId)
  )`,
  `CREATE INDEX photo_readings_reference ON photo_readings (referenceKey) WHERE referenceKey IS NOT NULL`,
  `CREATE INDEX photo_readings_expiry ON photo_readings (expiresAt) WHERE expiresAt IS NOT NULL`,

  `CREATE TABLE payment_corrections (
    paymentId TEXT PRIMARY KEY REFERENCES payments (id),
    correctionId TEXT NOT NULL REFERENCES payments (id)
  )`,
];
