export function NextMassCard() {
  return null;
}
