from rozeta.imports.importer import AnyImporter

IMPORTERS: tuple[AnyImporter, ...] = ()
