import { describe, expect, it, vi } from 'vitest'
import { z } from 'zod'
import { createDatabase } from '../../src/lib/storage/database'
import { defineSetting } from '../../src/lib/storage/settings'
import { openSqlite } from './support/sql-js'

const NOTES = 'CREATE TABLE notes (text TEXT)'

describe('the database', () => {
  it('runs only new migrations, and leaves nothing of one that fails', async () => {
    const disk = await openSqlite()
    const open = (...migrations: string[]) => createDatabase(async () => disk, migrations)
    await open(NOTES).query(`INSERT INTO notes VALUES ('kept')`)
    await expect(open(NOTES, 'ALTER TABLE notes ADD day TEXT; nonsense').query('SELECT 1')).rejects.toThrow('syntax')
    const migrated = open(NOTES, 'ALTER TABLE notes ADD day TEXT')
    expect(await migrated.query('SELECT * FROM notes')).toEqual([{ text: 'kept', day: null }])
  })

  it('does not roll back a statement that came during a failing transaction', async () => {
    const database = createDatabase(openSqlite, [NOTES])
    const failing = database.transaction(async (sql) => {
      await sql.query(`INSERT INTO notes VALUES ('undone')`)
      await new Promise(resolve => setTimeout(resolve))
      throw new Error('disk full')
    })
    const meanwhile = database.query(`INSERT INTO notes VALUES ('kept')`)
    await Promise.all([expect(failing).rejects.toThrow('disk full'), meanwhile])
    expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'kept' }])
  })

  it('prepares a statement once, and afresh after it has failed', async () => {
    const disk = await openSqlite()
    const database = createDatabase(async () => disk, ['CREATE TABLE notes (text TEXT NOT NULL)'])
    const add = (text: string | null) => database.query('INSERT INTO notes VALUES (?)', text)
    await add('first')
    const prepare = vi.spyOn(disk, 'prepareAsync')
    await add('second')
    await expect(add(null)).rejects.toThrow('NOT NULL')
    expect(prepare).not.toHaveBeenCalled()
    await add('third')
    expect(prepare).toHaveBeenCalledOnce()
    expect(await database.query('SELECT text FROM notes')).toEqual(['first', 'second', 'third'].map(text => ({ text })))
  })

  it('connects at the first use, and again after failing to', async () => {
    let tries = 0
    const database = createDatabase(() => ++tries === 1 ? Promise.reject(new Error('locked')) : openSqlite())
    expect(tries).toBe(0)
    await expect(database.query('SELECT 1')).rejects.toThrow('locked')
    expect(await database.query('SELECT 1 AS one')).toEqual([{ one: 1 }])
  })

  it('treats a setting of another shape as unset', async () => {
    const database = createDatabase(openSqlite)
    await defineSetting(database, 'install', 'size', z.string()).write('large')
    expect(await defineSetting(database, 'install', 'size', z.number()).read()).toBeUndefined()
  })
})
