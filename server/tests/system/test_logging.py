from websockets.sync.client import connect

from dev.server.process import HOST, run_server


def test_server_logs_no_address_of_a_socket(settings, session_factory, capfd):
    with (
        run_server(settings) as server,
        connect(f"ws://{HOST}:{server.port}/live", proxy=None) as socket,
    ):
        client_port = socket.local_address[1]

    assert f"{HOST}:{client_port}" not in "".join(capfd.readouterr())
