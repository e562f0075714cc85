from tellspoon.auth.tasks import revoke_apple_token


def test_every_scheduled_task_is_registered(app):
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()

    scheduled_names = {entry["task"] for entry in celery.conf.beat_schedule.values()}

    assert scheduled_names
    assert scheduled_names <= set(celery.tasks)


def test_task_headers_that_celery_logs_contain_no_arguments(app):
    revoke_apple_token.delay("secret-token")

    with (
        app.extensions["celery"].connection_for_read() as connection,
        connection.SimpleQueue("celery", no_ack=True) as queue,
    ):
        message = queue.get_nowait()

    assert "secret-token" in repr(message.payload)
    assert "secret-token" not in repr(message.headers)
