"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import shutil
import sys
from argparse import ArgumentParser

import psycopg
from redis import Redis, RedisError

from dev.app import create_dev_app
from dev.databases import create_database, drop_database, upgrade_database
from dev.environment import Environment
from dev.seed import seed_database
from tellspoon.database import transaction


def reset_stack(environment: Environment, redis: Redis) -> None:
    drop_database(environment.database_url)
    shutil.rmtree(environment.instance_directory, ignore_errors=True)
    for key in redis.scan_iter(f"{environment.stack_name}:*"):
        redis.delete(key)


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="delete the stack's data first")
    arguments = parser.parse_args()
    environment = Environment()

    try:
        redis = Redis.from_url(environment.redis_url, socket_connect_timeout=5)
        redis.ping()
        if arguments.reset:
            reset_stack(environment, redis)
        create_database(environment.database_url)
    except RedisError as error:
        sys.exit(f"Start Redis, or set REDIS_URL to a running server ({error})")
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, or set DATABASE_URL to a running server ({cause})")

    environment.instance_directory.mkdir(parents=True, exist_ok=True)
    upgrade_database(environment.database_url)
    with create_dev_app().app_context(), transaction():
        seed_database()


if __name__ == "__main__":
    main()
