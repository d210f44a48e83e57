"""Prints what independent tools read from an APK, as JSON: inspect_apk.py COMMAND APK_PATH"""

import hashlib
import io
import json
import struct
import sys
import zipfile

import apksigtool
from elftools.elf.elffile import ELFFile
from pyaxmlparser import APK

LOCAL_HEADER_SIZE = 30


def verify_signature(apk_path):
    _, signing_block = apksigtool.extract_v2_sig(apk_path)
    [pair] = apksigtool.parse_apk_signing_block(signing_block).pairs
    apksigtool.verify_apk_signature_scheme_v2(pair.value.signers, apk_path)
    [signer] = pair.value.signers
    [certificate] = signer.signed_data.certificates
    return {"schemeVersion": pair.value.version, "certificateHex": certificate.data.hex()}


def read_manifest(apk_path):
    apk = APK(apk_path)
    return {
        "packageId": apk.package,
        "label": apk.application,
        "version": apk.version_name,
        "versionCode": int(apk.version_code),
        "mainActivity": apk.get_main_activity(),
        "permissions": sorted(apk.get_permissions()),
        "iconSha256": hashlib.sha256(apk.icon_data).hexdigest() if apk.get_app_icon() else None,
    }


def read_assets(apk_path):
    with zipfile.ZipFile(apk_path) as archive:
        return {
            name.removeprefix("assets/"): hashlib.sha256(archive.read(name)).hexdigest()
            for name in archive.namelist()
            if name.startswith("assets/")
        }


def read_data_offsets(apk_path):
    offsets = {}
    with open(apk_path, "rb") as file, zipfile.ZipFile(apk_path) as archive:
        for entry in archive.infolist():
            archive.read(entry)  # Raises for a wrong CRC.
            file.seek(entry.header_offset)
            name_length, extra_length = struct.unpack("<26xHH", file.read(LOCAL_HEADER_SIZE))
            offsets[entry.filename] = file.tell() + name_length + extra_length
    return offsets


def read_library(apk_path):
    with zipfile.ZipFile(apk_path) as archive:
        library = ELFFile(io.BytesIO(archive.read("lib/arm64-v8a/libmain.so")))
    symbols = list(library.get_section_by_name(".dynsym").iter_symbols())
    # The loader leaves a missing weak symbol null, and fails on a missing global one.
    global_symbols = [symbol for symbol in symbols if symbol["st_info"]["bind"] == "STB_GLOBAL"]
    return {
        "machine": library["e_machine"],
        "segmentAlignments": [segment["p_align"] for segment in library.iter_segments("PT_LOAD")],
        "exportedSymbols": [s.name for s in global_symbols if s["st_shndx"] != "SHN_UNDEF"],
        "requiredSymbols": [s.name for s in global_symbols if s["st_shndx"] == "SHN_UNDEF"],
    }


COMMANDS = {
    "signature": verify_signature,
    "manifest": read_manifest,
    "assets": read_assets,
    "offsets": read_data_offsets,
    "library": read_library,
}

json.dump(COMMANDS[sys.argv[1]](sys.argv[2]), sys.stdout)
