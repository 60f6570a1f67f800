from passlib.context import CryptContext

# OWASP's recommended Argon2id parameters: 19 MiB of memory, 2 passes, 1 lane.
PASSWORD_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """For a `password_hash` of None, passlib verifies a dummy hash, which takes as long."""
    return PASSWORD_CONTEXT.verify(password, password_hash)
