# Increase with every published content change. Devices download a bundle only if its version is higher.
contentVersion: 1
