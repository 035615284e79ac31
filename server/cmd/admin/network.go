package main

import (
	"context"
	"fmt"
	"strings"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"agaseke/server/internal/catalog"
	"agaseke/server/internal/database"
	"agaseke/server/internal/input"
	"agaseke/server/internal/phone"
)

const maxCatalogLabelLength = 40

func (f commandFactory) newNetworkCommand() *cobra.Command {
	return newGroupCommand("network", "Manage the mobile networks' labels",
		f.newQuery("list", "List the networks with their labels and prefixes", listNetworks),
		f.newChange("label <network> <label>", "Set the name under which the app shows a network", setNetworkLabel),
	)
}

func listNetworks(ctx context.Context, call invocation) error {
	networks, err := catalog.ListNetworks(ctx, call.DB)
	call.printRow("NETWORK", "LABEL", "PREFIXES")
	for _, network := range networks {
		call.printRow(network.Code, network.Label, strings.Join(phone.Prefixes[network.Code], " "))
	}
	return err
}

func setNetworkLabel(ctx context.Context, tx *database.Tx, call invocation) error {
	network := phone.Network(call.args[0])
	if err := checkNetwork(network); err != nil {
		return err
	}
	label, err := parseCatalogLabel("label", call.args[1])
	if err != nil {
		return err
	}
	_, err = gorm.G[catalog.Network](tx.DB).Where("code = ?", network).Update(ctx, "label", label)
	call.printRow(network, label)
	return err
}

func checkNetwork(network phone.Network) error {
	if _, exists := phone.Prefixes[network]; !exists {
		return fmt.Errorf("network %q is not %s or %s", network, phone.NetworkA, phone.NetworkB)
	}
	return nil
}

func parseCatalogLabel(argumentName, text string) (string, error) {
	return input.ParseText(text, argumentName, "invalid_request", maxCatalogLabelLength)
}
