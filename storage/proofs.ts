import type { Database } from '@/services/database/database';
import type { Proof } from '@/types/proof';
import { saveRecord } from './sql';

export function saveProof(db: Database, proof: Proof): void {
  saveRecord(db, 'proofs', proof);
}

export function findProof(db: Database, id: string): Proof | undefined {
  return db.all<Proof>('SELECT * FROM proofs WHERE id = ?', [id])[0];
}

/** Newest first. */
export function listLatestProofs(db: Database, reminderId: string, limit: number): Proof[] {
  return db.all<Proof>(
    `SELECT proofs.* FROM occurrences JOIN proofs ON proofs.id = proofId
     WHERE reminderId = ? ORDER BY loggedAt DESC LIMIT ?`,
    [reminderId, limit],
  );
}

export function countProofsOfReminder(db: Database, reminderId: string): number {
  const sql = 'SELECT count(proofId) AS count FROM occurrences WHERE reminderId = ?';
  return db.all<{ count: number }>(sql, [reminderId])[0].count;
}

export function listProofFiles(db: Database): string[] {
  return db.all<Pick<Proof, 'fileUri'>>('SELECT fileUri FROM proofs').map(({ fileUri }) => fileUri);
}

export function removeProof(db: Database, id: string): void {
  db.run('DELETE FROM proofs WHERE id = ?', [id]);
}

export function removeProofsOfReminder(db: Database, reminderId: string): void {
  const sql =
    'DELETE FROM proofs WHERE id IN (SELECT proofId FROM occurrences WHERE reminderId = ?)';
  db.run(sql, [reminderId]);
}
