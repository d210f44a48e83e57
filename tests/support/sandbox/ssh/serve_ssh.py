"""Serves SSH on loopback for the public key in argv[1], and prints the port."""

import asyncio
import sys

import asyncssh


def echo_command(process):
    process.stdout.write(f"received {process.command}")
    process.exit(0)


async def main():
    server = await asyncssh.listen(
        "127.0.0.1",
        0,
        server_host_keys=[asyncssh.generate_private_key("ssh-ed25519")],
        authorized_client_keys=asyncssh.import_authorized_keys(sys.argv[1]),
        process_factory=echo_command,
    )
    print(server.get_port(), flush=True)
    await asyncio.Future()


asyncio.run(main())
