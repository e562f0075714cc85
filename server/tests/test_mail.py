import ssl

import pytest
import trustme

from dev.mail_sink import run_smtp_server
from dev.processes import find_free_port
from tellspoon.mail import send_mail
from tests.smtp_inbox import SmtpInbox

pytestmark = pytest.mark.parametrize("security", ["starttls", "tls"])

CERTIFICATE_AUTHORITY = trustme.CA()


@pytest.fixture
def encrypted_inbox(settings, monkeypatch, security):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    CERTIFICATE_AUTHORITY.issue_cert(settings.smtp_host).configure_cert(context)
    option_name = "ssl_context" if security == "tls" else "tls_context"
    inbox = SmtpInbox()
    monkeypatch.setattr(settings, "smtp_port", find_free_port())
    with run_smtp_server(inbox, settings.smtp_port, **{option_name: context}):
        yield inbox


@pytest.fixture
def send_encrypted_mail(app, settings, monkeypatch, security):
    def send_encrypted_mail():
        monkeypatch.setattr(settings, "smtp_security", security)
        with app.app_context():
            send_mail(recipient="cook@example.com", subject="Code", body="123456")

    return send_encrypted_mail


def test_mail_is_sent_to_a_trusted_server(encrypted_inbox, send_encrypted_mail, monkeypatch):
    with CERTIFICATE_AUTHORITY.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)

        send_encrypted_mail()

    assert encrypted_inbox.get_last_code() == "123456"


def test_untrusted_certificate_is_rejected(encrypted_inbox, send_encrypted_mail):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_encrypted_mail()


def test_server_without_tls_is_rejected(inbox, send_encrypted_mail):
    with pytest.raises(OSError, match=r"STARTTLS|SSL"):
        send_encrypted_mail()
