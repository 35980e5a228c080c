export function requireVariable(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(
      `${name} is not set. Copy .env.example to .env, set ${name} and rebuild with --reset-cache.`,
    );
  }
  return value;
}
