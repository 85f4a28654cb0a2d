package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"

	"areesh/server/internal/database"
)

// prepareDatabase creates the database at url if it is missing, migrates it and returns its name.
func prepareDatabase(ctx context.Context, url string) (string, error) {
	target, err := pgx.ParseConfig(url)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if err := createMissingDatabase(ctx, target); err != nil {
		return "", err
	}
	pool := stdlib.OpenDB(*target)
	defer pool.Close()
	return target.Database, database.Migrate(ctx, pool)
}

func createMissingDatabase(ctx context.Context, target *pgx.ConnConfig) error {
	maintenance := target.Copy()
	maintenance.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenance)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)

	var exists bool
	const query = "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)"
	if err := connection.QueryRow(ctx, query, target.Database).Scan(&exists); err != nil {
		return fmt.Errorf("look up database %q: %w", target.Database, err)
	}
	if exists {
		return nil
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{target.Database}.Sanitize()); err != nil {
		return fmt.Errorf("create database %q: %w", target.Database, err)
	}
	return nil
}
