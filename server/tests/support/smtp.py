import ssl
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address
from socketserver import BaseRequestHandler, ThreadingTCPServer

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

SMTP_HOST = "127.0.0.1"


def create_certificate_pem():
    """Return a self-signed certificate for SMTP_HOST, followed by its private key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Layon test SMTP server")
    valid_from = datetime.now(UTC) - timedelta(hours=1)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, valid_from, valid_from + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(SMTP_HOST))]), critical=False)
        .sign(key, hashes.SHA256())
    )
    return certificate.public_bytes(serialization.Encoding.PEM) + key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


class SmtpHandler(BaseRequestHandler):
    def handle(self):
        self.reader = self.request.makefile("rb")
        if self.server.is_unresponsive:
            self.reader.read()
            return
        self.send_reply(220)
        # A client that does not trust the certificate aborts the handshake.
        with suppress(ssl.SSLError):
            while command := self.reader.readline().decode().lower():
                self.handle_command(command)

    def handle_command(self, command):
        if command.startswith("ehlo"):
            self.request.sendall(b"250-test\r\n250 STARTTLS\r\n")
        elif command.startswith("starttls"):
            self.send_reply(220)
            self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
            self.reader = self.request.makefile("rb")
        elif command.startswith("rcpt"):
            address = command.removeprefix("rcpt to:").strip("<>\r\n")
            self.send_reply(self.server.refusal_codes.get(address, 250))
        elif command.startswith("data"):
            self.send_reply(354)
            content = b"".join(iter(self.reader.readline, b".\r\n"))
            self.server.messages.append(message_from_bytes(content, policy=policy.default))
            self.send_reply(250)
        else:
            self.send_reply(250)

    def send_reply(self, smtp_code):
        self.request.sendall(f"{smtp_code} test\r\n".encode())


class RecordingSmtpServer(ThreadingTCPServer):
    """A loopback SMTP server with STARTTLS. `refusal_codes` maps a recipient's address to its reply code."""

    daemon_threads = True

    def __init__(self, certificate_path):
        super().__init__((SMTP_HOST, 0), SmtpHandler)
        self.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.tls_context.load_cert_chain(certificate_path)
        self.messages = []
        self.refusal_codes = {}
        self.is_unresponsive = False
