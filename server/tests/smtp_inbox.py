import re
from email import message_from_bytes, policy


class SmtpInbox:
    """An aiosmtpd handler that records messages, after rejecting the first `failure_count`."""

    def __init__(self):
        self.messages = []
        self.failure_count = 0

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  # aiosmtpd's hook name.
        if self.failure_count > 0:
            self.failure_count -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_last_code(self):
        return re.search(r"\b\d{6}\b", self.messages[-1].get_content())[0]
