from rozeta.core.garbage_collection import reduce_garbage_collection


def main() -> None:
    # Called first, so that it also applies while the command's modules load.
    reduce_garbage_collection()
    from rozeta.cli import app

    app(prog_name="rozeta")


if __name__ == "__main__":
    main()
