import requests
from celery import Task, shared_task
from sqlalchemy import delete

from tellspoon.auth.apple import get_apple_client
from tellspoon.auth.codes import CODE_LIFETIME_MINUTES, issue_code
from tellspoon.auth.delivery import DELIVERY_TIMEOUT_SECONDS, report_delivery
from tellspoon.auth.models import AppleNonce, AuthSession, SignInCode
from tellspoon.clock import get_current_time
from tellspoon.database import session, transaction
from tellspoon.mail import send_mail

SIGN_IN_MAIL_BODY = """\
Your Tellspoon sign-in code is {code}

It works once, for the next {minutes} minutes.
If you didn't ask for it, you can ignore this e-mail.
"""


# The task expires with its request: a late code would replace the one that the user asked for next.
@shared_task(bind=True, max_retries=2, default_retry_delay=1, expires=DELIVERY_TIMEOUT_SECONDS)
def send_sign_in_code(task: "Task[[str], None]", email: str) -> None:
    """Issue and mail a code. It is generated here so that it never passes through the broker."""
    task_id = str(task.request.id)
    try:
        with transaction():
            code = issue_code(email)
            send_mail(
                recipient=email,
                subject="Your Tellspoon sign-in code",
                body=SIGN_IN_MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES),
            )
    except OSError as error:
        if task.request.retries == task.max_retries:
            report_delivery(task_id, is_delivered=False)
        raise task.retry(exc=error) from error
    report_delivery(task_id, is_delivered=True)


@shared_task(autoretry_for=(requests.RequestException,), retry_backoff=30, max_retries=20)
def revoke_apple_token(refresh_token: str) -> None:
    get_apple_client().revoke_refresh_token(refresh_token)


@shared_task
def delete_expired_credentials() -> None:
    with transaction():
        for model in (SignInCode, AppleNonce, AuthSession):
            session.execute(delete(model).where(model.expires_at <= get_current_time()))
