import asyncio
from contextlib import closing, suppress

from anyio.from_thread import start_blocking_portal
from sqlalchemy import make_url

from tests.helpers.processes import find_free_port

MYSQL_PORT = 3306


class DatabaseProxy:
    """A loopback TCP proxy to MySQL. To its clients, `stop` and `start` look like a restart."""

    def __init__(self, database_url):
        self.target = make_url(database_url)
        self.port = find_free_port()
        proxy_url = self.target.set(host="127.0.0.1", port=self.port)
        self.database_url = proxy_url.render_as_string(hide_password=False)
        self.client_writers = []

    def __enter__(self):
        self.portal_manager = start_blocking_portal()
        self.portal = self.portal_manager.__enter__()
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()
        self.portal_manager.__exit__(*exception_info)

    def start(self):
        self.server = self.portal.call(
            asyncio.start_server, self.relay_connection, "127.0.0.1", self.port
        )

    def stop(self):
        self.portal.call(self.close_sockets)

    def close_sockets(self):
        self.server.close()
        while self.client_writers:
            self.client_writers.pop().transport.abort()

    async def relay_connection(self, client_reader, client_writer):
        self.client_writers.append(client_writer)
        server_reader, server_writer = await asyncio.open_connection(
            self.target.host, self.target.port or MYSQL_PORT
        )
        await asyncio.gather(
            copy_stream(client_reader, server_writer), copy_stream(server_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
            await writer.drain()
